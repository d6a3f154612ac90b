-- Functions and triggers live in each feature's rules.sql. Only fold, mailbox_of and
-- as_person stay in migrations, since indexes and generated columns depend on them.

drop trigger if exists clean_sign_in_address on users;
drop trigger if exists register_sign_in_address on users;
drop trigger if exists check_new_address on addresses;
drop trigger if exists canonical_tag on skills;
drop trigger if exists canonical_tag on endorsements;
drop trigger if exists queue_link_mail on links;
drop trigger if exists announce_sign_out on sessions;
drop trigger if exists clean_join_rules on groups;
drop trigger if exists require_one_domain on groups;
drop trigger if exists check_new_membership on memberships;
drop trigger if exists count_members on memberships;
drop trigger if exists canonical_tags on queries;
drop trigger if exists check_new_query on queries;
drop trigger if exists check_new_offer on offers;
drop trigger if exists tell_of_offer on offers;
drop trigger if exists check_new_intro on intros;
drop trigger if exists check_meeting_change on meetings;
drop trigger if exists tell_of_meeting_change on meetings;
drop trigger if exists admit_message on messages;
drop trigger if exists check_new_meeting on meetings;
drop trigger if exists tell_of_new_meeting on meetings;
drop trigger if exists check_new_note on notes;
drop trigger if exists deliver_note on notes;
drop trigger if exists check_note_change on notes;
drop trigger if exists check_repeated_claim on notes;
drop trigger if exists close_invitation on notes;
drop trigger if exists release_meeting on notes;
drop trigger if exists check_endorsement on endorsements;
drop trigger if exists award_points on notes;
drop trigger if exists total_points on point_events;
drop trigger if exists recount_points on users;
drop trigger if exists total_endorsements on endorsements;
drop trigger if exists count_new_skill on skills;
drop trigger if exists recount_edited_skill on skills;
drop trigger if exists grant_claimed_skills on notes;
drop trigger if exists withdraw_endorsements on notes;
drop trigger if exists index_user_row on users;
drop trigger if exists index_row_owner on skills;
drop trigger if exists index_row_owner on memberships;
drop trigger if exists index_points on users;
--> statement-breakpoint

drop function if exists
  accounts_of_mailbox(text),
  admit_message(),
  allow_member(uuid, text),
  announce(text, uuid[], uuid, jsonb),
  announce_sign_out(),
  are_connected(uuid, uuid),
  award_points(),
  canonical_tag(),
  canonical_tags(),
  check_endorsement(),
  check_meeting_change(),
  check_meeting_source(meetings),
  check_new_address(),
  check_new_intro(),
  check_new_meeting(),
  check_new_membership(),
  check_new_note(),
  check_new_offer(),
  check_new_query(),
  check_note_change(),
  check_repeated_claim(),
  clean_address(text),
  clean_join_rules(),
  clean_sign_in_address(),
  clean_tag(text),
  close_invitation(),
  count_members(),
  delete_account(text),
  deliver_note(),
  domain_admits(uuid, uuid),
  grant_claimed_skills(),
  has_unspaced_script(text),
  hash_text(text),
  hashes_of_person(text),
  index_member(uuid),
  index_points(),
  index_row_owner(),
  index_user_row(),
  is_stale(meeting_status, timestamptz[]),
  lock_account(uuid),
  lock_members(uuid[]),
  lock_users(uuid[]),
  makes_connection(meeting_status, meeting_source),
  queue_link_mail(),
  queue_meeting_mail(mail_kind, meetings, uuid),
  recount_endorsements(),
  recount_points(),
  refuse(text, text, integer),
  refuse_within(text, timestamptz, interval),
  register_sign_in_address(),
  release_meeting(),
  remove_member(uuid, text),
  repeats_thanks(notes, uuid),
  require_not_removed(uuid, uuid),
  require_one_domain(),
  require_open_query(uuid),
  require_room_for_address(uuid),
  search_query(text, text, text, uuid[]),
  search_term(text, text),
  search_words(users),
  share_group(uuid, uuid),
  split_words(text),
  tell_of_meeting_change(),
  tell_of_new_meeting(),
  tell_of_offer(),
  total_endorsements(),
  total_points(),
  was_removed(uuid, uuid),
  withdraw_endorsements();
