CREATE TABLE "limit_uses" (
	"subject" text NOT NULL,
	"scope" text NOT NULL,
	"source" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unsubscribe_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"mailbox_hash" text,
	"refuses_invitations" boolean DEFAULT false NOT NULL,
	CONSTRAINT "unsubscribe_tokens_user_id_unique" UNIQUE("user_id"),
	CONSTRAINT "unsubscribe_tokens_mailbox_hash_unique" UNIQUE("mailbox_hash")
);
--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "earlier_tokens" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "mail_queue" ADD COLUMN "refusals" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "earlier_tokens" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "unsubscribe_tokens" ADD CONSTRAINT "unsubscribe_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "limit_uses_by_subject" ON "limit_uses" USING btree ("subject","scope","source","expires_at");--> statement-breakpoint
CREATE INDEX "links_by_earlier_token" ON "links" USING gin ("earlier_tokens");--> statement-breakpoint
CREATE INDEX "invitations_by_earlier_token" ON "invitations" USING gin ("earlier_tokens");--> statement-breakpoint

-- RFC 3492's decoding of one label, given without its "xn--". Null if it is malformed.
create function decode_punycode(label text) returns text language plpgsql immutable strict as $$
declare
  decoded text := coalesce(substring(label from '^(.*)-'), '');
  letter text;
  digit integer;
  threshold integer;
  delta integer := 0;
  weight integer := 1;
  k integer := 36;
  bias integer := 72;
  damp integer := 700;
  code integer := 128;
  place integer := 0;
begin
  foreach letter in array string_to_array(substring(label from '[^-]*$'), null) loop
    digit := strpos('abcdefghijklmnopqrstuvwxyz0123456789', letter) - 1;
    delta := delta + digit * weight;
    threshold := least(greatest(k - bias, 1), 26);
    weight := weight * (36 - threshold);
    k := k + 36;
    continue when digit >= threshold;

    code := code + (place + delta) / (length(decoded) + 1);
    place := (place + delta) % (length(decoded) + 1) + 1;
    decoded := overlay(decoded placing chr(code) from place for 0);

    delta := delta / damp + delta / damp / length(decoded);
    bias := 0;
    while delta > 455 loop
      delta := delta / 35;
      bias := bias + 36;
    end loop;
    select bias + 36 * delta / (delta + 38), 0, 1, 36, 2 into bias, delta, weight, k, damp;
  end loop;
  return case when weight = 1 then decoded end;
exception when numeric_value_out_of_range or program_limit_exceeded then
  return null;
end $$;
--> statement-breakpoint

-- An address or a bare domain, with its punycode labels in Unicode. A label that would not
-- survive cleaning stays as it is, or it could pass for somebody else's domain.
create function unicode_domain(address text) returns text language sql immutable strict
return coalesce(substring(address from '^.*@'), '') || array_to_string(array(
  select case
    when decoded ~ '[^[:ascii:]]' and decoded !~ '[\u0080-\u00a0\u3002]' and decoded is nfkc normalized
      -- Marks that mail drops from a domain.
      and decoded !~ '[\u00ad\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b\u2060-\u206f\ufe00-\ufe0f\ufeff]'
      and decoded !~ '[\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0100-\U000e01ef]'
    then decoded else label end
  from string_to_table(substring(address from '[^@]*$'), '.') with ordinality labels (label, n),
    decode_punycode(substring(label from '^xn--([a-z0-9-]+)$')) decoded
  order by n), '.');
--> statement-breakpoint

create or replace function mailbox_of(address text) returns text language sql immutable strict
return regexp_replace(
  case when address like '%xn--%' then unicode_domain(address) else address end,
  '^([^+@]+)\+[^@]*@', '\1@');
--> statement-breakpoint

reindex index addresses_by_mailbox;
--> statement-breakpoint

-- Accounts keep their spelling, since two may hold the two forms of one address.
update groups set email_domain = unicode_domain(email_domain) where email_domain like '%xn--%';
update links set email = unicode_domain(email)
where email like '%xn--%' and email not in (select email from addresses where email like '%xn--%');
with respelt as (
  update invitations set email = unicode_domain(email)
  where email like '%xn--%' and email not in (select email from addresses where email like '%xn--%')
  returning note_id, email)
update notes set invitee_email = email from respelt where id = note_id;
--> statement-breakpoint

insert into limit_uses (subject, scope, source, expires_at)
select subject, scope, coalesce(nullif(source, ''), encode(sha256(''), 'hex')),
  hit + interval '1 minute' * case scope when 'link_mails' then 60 when 'auth_calls' then 10 else 15 end
from rate_counters, unnest(hits) hit;
drop table rate_counters;
--> statement-breakpoint

with recent as (
  select distinct notes.id, mailbox_of(email) as sender, receiver_id, invitee_email, created_at
  from notes join addresses on user_id = sender_id
  where self_reported and created_at > now() - interval '720 hours')
insert into limit_uses (subject, scope, source, expires_at)
select encode(sha256(convert_to(sender, 'UTF8')), 'hex'), scope,
  encode(sha256(convert_to(source, 'UTF8')), 'hex'), created_at + span
from recent, lateral (
  select 'past_notes', '', interval '24 hours'
  union select 'thanked_address', mailbox_of(invitee_email), '720 hours' where invitee_email is not null
  union select 'thanked_member', mailbox_of(email), '720 hours' from addresses where user_id = receiver_id
) uses (scope, source, span);
