CREATE TYPE "public"."link_purpose" AS ENUM('sign_in', 'sign_up', 'address');--> statement-breakpoint
CREATE TYPE "public"."group_kind" AS ENUM('company', 'school');--> statement-breakpoint
CREATE TYPE "public"."mail_kind" AS ENUM('link', 'request', 'intro', 'new_times', 'accepted', 'moved', 'declined', 'cancelled', 'reminder', 'offer', 'note', 'invitation');--> statement-breakpoint
CREATE TYPE "public"."meeting_source" AS ENUM('direct', 'query', 'intro', 'past');--> statement-breakpoint
CREATE TYPE "public"."meeting_status" AS ENUM('requested', 'accepted', 'declined', 'cancelled', 'done');--> statement-breakpoint
CREATE TYPE "public"."meeting_mode" AS ENUM('online', 'phone', 'in_person');--> statement-breakpoint
CREATE TYPE "public"."point_reason" AS ENUM('received', 'sent');--> statement-breakpoint
CREATE TYPE "public"."query_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "link_purpose" NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"password_hash" text,
	"token_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"subject" text NOT NULL,
	"scope" text NOT NULL,
	"source" text NOT NULL,
	"hits" timestamp (3) with time zone[] NOT NULL,
	CONSTRAINT "rate_counters_subject_scope_source_pk" PRIMARY KEY("subject","scope","source")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" "group_kind" NOT NULL,
	"email_domain" text,
	"invite_code" text,
	"member_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "group_name_length" CHECK (length(name) between 1 and 120)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "removed_addresses" (
	"group_id" uuid NOT NULL,
	"address_hash" text NOT NULL,
	"removal_id" uuid NOT NULL,
	CONSTRAINT "removed_addresses_group_id_address_hash_pk" PRIMARY KEY("group_id","address_hash")
);
--> statement-breakpoint
CREATE TABLE "mail_queue" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "mail_kind" NOT NULL,
	"user_id" uuid,
	"link_id" uuid,
	"meeting_id" uuid,
	"note_id" uuid,
	"offer_id" uuid,
	"calendar_sequence" integer DEFAULT 0 NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"send_after" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "intros" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"introducer_id" uuid NOT NULL,
	"receiver_id" uuid NOT NULL,
	"helper_id" uuid NOT NULL,
	"message" text NOT NULL,
	"meeting_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"receiver_id" uuid NOT NULL,
	"helper_id" uuid NOT NULL,
	"mode" "meeting_mode" DEFAULT 'online' NOT NULL,
	"proposed_times" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"place_or_link" text,
	"status" "meeting_status" DEFAULT 'requested' NOT NULL,
	"source" "meeting_source" DEFAULT 'direct' NOT NULL,
	"query_id" uuid,
	"intro_id" uuid,
	"thread_id" text DEFAULT gen_random_uuid()::text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"changed_by" uuid,
	"requested_by" uuid,
	"note_id" uuid,
	"receiver_unread" boolean DEFAULT false NOT NULL,
	"helper_unread" boolean DEFAULT false NOT NULL,
	"written_while_stale" boolean DEFAULT false NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"calendar_sequence" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "meetings_thread_id_unique" UNIQUE("thread_id"),
	CONSTRAINT "two_people" CHECK (receiver_id <> helper_id),
	CONSTRAINT "at_most_three_times" CHECK (cardinality(proposed_times) <= 3),
	CONSTRAINT "accepted_has_time" CHECK (status <> 'accepted' or scheduled_at is not null)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" text NOT NULL,
	"seq" integer DEFAULT 0 NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "messages_in_order" UNIQUE("thread_id","seq")
);
--> statement-breakpoint
CREATE TABLE "endorsements" (
	"note_id" uuid NOT NULL,
	"tag" text NOT NULL,
	CONSTRAINT "endorsements_note_id_tag_pk" PRIMARY KEY("note_id","tag")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"note_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"token" text,
	"claimed_by" uuid,
	CONSTRAINT "invitations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"meeting_id" uuid,
	"sender_id" uuid NOT NULL,
	"receiver_id" uuid,
	"invitee_email" text,
	"invitee_name" text,
	"text" text NOT NULL,
	"met_on" date,
	"hidden_by_sender" boolean DEFAULT false NOT NULL,
	"self_reported" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "one_note_per_meeting" UNIQUE("meeting_id"),
	CONSTRAINT "no_self_thank" CHECK (sender_id <> receiver_id),
	CONSTRAINT "note_thanks_someone" CHECK (receiver_id is not null or invitee_email is not null)
);
--> statement-breakpoint
CREATE TABLE "point_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" "point_reason" NOT NULL,
	CONSTRAINT "points_once_per_note" UNIQUE("note_id","reason"),
	CONSTRAINT "points_match_reason" CHECK (amount = case reason when 'received' then 10 else 2 end)
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"query_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"message" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "one_offer_per_query" UNIQUE("query_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "queries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"mode" "meeting_mode",
	"status" "query_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"email" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"confirmed_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "photos_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "skills" (
	"user_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"endorse_count" integer DEFAULT 0 NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "skills_user_id_tag_pk" PRIMARY KEY("user_id","tag")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"headline" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"photo_url" text,
	"points" integer DEFAULT 0 NOT NULL,
	"time_zone" text,
	"email_notifications" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "email_until_deleted" CHECK ((email is null) = (deleted_at is not null)),
	CONSTRAINT "former_member_has_no_name" CHECK (deleted_at is null or name = '')
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_addresses" ADD CONSTRAINT "removed_addresses_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_queue" ADD CONSTRAINT "mail_queue_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_queue" ADD CONSTRAINT "mail_queue_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_queue" ADD CONSTRAINT "mail_queue_meeting_id_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."meetings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_queue" ADD CONSTRAINT "mail_queue_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_queue" ADD CONSTRAINT "mail_queue_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intros" ADD CONSTRAINT "intros_introducer_id_users_id_fk" FOREIGN KEY ("introducer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intros" ADD CONSTRAINT "intros_receiver_id_users_id_fk" FOREIGN KEY ("receiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intros" ADD CONSTRAINT "intros_helper_id_users_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_receiver_id_users_id_fk" FOREIGN KEY ("receiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_helper_id_users_id_fk" FOREIGN KEY ("helper_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_query_id_queries_id_fk" FOREIGN KEY ("query_id") REFERENCES "public"."queries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_intro_id_intros_id_fk" FOREIGN KEY ("intro_id") REFERENCES "public"."intros"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_meetings_thread_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."meetings"("thread_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "endorsements" ADD CONSTRAINT "endorsements_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_meeting_id_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."meetings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_receiver_id_users_id_fk" FOREIGN KEY ("receiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_events" ADD CONSTRAINT "point_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_events" ADD CONSTRAINT "point_events_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_query_id_queries_id_fk" FOREIGN KEY ("query_id") REFERENCES "public"."queries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queries" ADD CONSTRAINT "queries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skills" ADD CONSTRAINT "skills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_by_session" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "links_by_email" ON "links" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_by_group" ON "memberships" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "mail_queue_by_time" ON "mail_queue" USING btree ("send_after");--> statement-breakpoint
CREATE INDEX "mail_queue_by_meeting" ON "mail_queue" USING btree ("meeting_id");--> statement-breakpoint
CREATE INDEX "mail_queue_by_link" ON "mail_queue" USING btree ("link_id") WHERE link_id is not null;--> statement-breakpoint
CREATE INDEX "intros_by_introducer" ON "intros" USING btree ("introducer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "intros_by_receiver" ON "intros" USING btree ("receiver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "intros_by_helper" ON "intros" USING btree ("helper_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_meeting_per_offer" ON "meetings" USING btree ("query_id","helper_id") WHERE query_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_meeting_per_intro" ON "meetings" USING btree ("intro_id") WHERE intro_id is not null;--> statement-breakpoint
CREATE INDEX "meetings_by_helper" ON "meetings" USING btree ("helper_id","created_at","id");--> statement-breakpoint
CREATE INDEX "meetings_by_receiver" ON "meetings" USING btree ("receiver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "meetings_open_for_helper" ON "meetings" USING btree ("helper_id") WHERE (status in ('requested', 'accepted') or helper_unread);--> statement-breakpoint
CREATE INDEX "meetings_open_for_receiver" ON "meetings" USING btree ("receiver_id") WHERE (status in ('requested', 'accepted') or receiver_unread or (status = 'done' and note_id is null));--> statement-breakpoint
CREATE INDEX "meetings_by_requester" ON "meetings" USING btree ("requested_by","created_at");--> statement-breakpoint
CREATE INDEX "messages_by_sender" ON "messages" USING btree ("sender_id","sent_at");--> statement-breakpoint
CREATE INDEX "invitations_by_email" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "notes_in_feed" ON "notes" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "notes_by_sender" ON "notes" USING btree ("sender_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notes_by_receiver" ON "notes" USING btree ("receiver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "point_events_by_user" ON "point_events" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "offers_by_user" ON "offers" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "queries_in_feed" ON "queries" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "queries_by_author" ON "queries" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "addresses_by_user" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "search_entries_by_word" ON "search_entries" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_by_points" ON "users" USING btree ("points","id") WHERE name <> '';