-- Functions and triggers live in each feature's rules.sql. Only fold, mailbox_of and
-- as_person stay in migrations, since indexes and generated columns depend on them.

drop trigger clean_sign_in_address on users;
drop trigger register_sign_in_address on users;
drop trigger check_new_address on addresses;
drop trigger canonical_tag on skills;
drop trigger canonical_tag on endorsements;
drop trigger queue_link_mail on links;
drop trigger announce_sign_out on sessions;
drop trigger clean_join_rules on groups;
drop trigger require_one_domain on groups;
drop trigger check_new_membership on memberships;
drop trigger count_members on memberships;
drop trigger canonical_tags on queries;
drop trigger check_new_query on queries;
drop trigger check_new_offer on offers;
drop trigger tell_of_offer on offers;
drop trigger check_new_intro on intros;
drop trigger check_meeting_change on meetings;
drop trigger tell_of_meeting_change on meetings;
drop trigger admit_message on messages;
drop trigger check_new_meeting on meetings;
drop trigger tell_of_new_meeting on meetings;
drop trigger check_new_note on notes;
drop trigger deliver_note on notes;
drop trigger check_note_change on notes;
drop trigger check_repeated_claim on notes;
drop trigger close_invitation on notes;
drop trigger release_meeting on notes;
drop trigger check_endorsement on endorsements;
drop trigger award_points on notes;
drop trigger total_points on point_events;
drop trigger recount_points on users;
drop trigger total_endorsements on endorsements;
drop trigger count_new_skill on skills;
drop trigger recount_edited_skill on skills;
drop trigger grant_claimed_skills on notes;
drop trigger withdraw_endorsements on notes;
drop trigger index_user_row on users;
drop trigger index_row_owner on skills;
drop trigger index_row_owner on memberships;
drop trigger index_points on users;
--> statement-breakpoint

drop function
  refuse, refuse_within, announce, hash_text, lock_users, lock_account, lock_members,
  clean_address, clean_sign_in_address, register_sign_in_address, require_room_for_address,
  check_new_address, accounts_of_mailbox, clean_tag, canonical_tag, queue_link_mail,
  announce_sign_out, clean_join_rules, require_one_domain, share_group, domain_admits,
  was_removed, require_not_removed, check_new_membership, count_members, hashes_of_person,
  remove_member, allow_member, canonical_tags, check_new_query, require_open_query,
  check_new_offer, tell_of_offer, is_stale, makes_connection, are_connected, check_new_intro,
  queue_meeting_mail, check_meeting_change, tell_of_meeting_change, admit_message,
  check_meeting_source, check_new_meeting, tell_of_new_meeting, delete_account, check_new_note,
  deliver_note, check_note_change, repeats_thanks, check_repeated_claim, close_invitation,
  release_meeting, check_endorsement, award_points, total_points, recount_points,
  total_endorsements, recount_endorsements, grant_claimed_skills, withdraw_endorsements,
  split_words, has_unspaced_script, search_words, search_term, search_query, index_member,
  index_user_row, index_row_owner, index_points;
