INSERT INTO "jobs" ("id", "type", "payload", "failures", "queued_at", "due_at")
SELECT "id", 'link mail', jsonb_build_object('purpose', "purpose", 'email', "email"), "failures",
	extract(epoch from "queued_at") * 1000, extract(epoch from "due_at") * 1000
FROM "mail_jobs";--> statement-breakpoint
-- A reminder's job counts its intervals from the announcement, which came half an hour before the last reminder.
INSERT INTO "jobs" ("type", "payload", "queued_at", "due_at")
SELECT 'reminder', jsonb_build_object('messageId', "message_id"),
	extract(epoch from "last_due_at" - interval '30 minutes') * 1000, extract(epoch from "due_at") * 1000
FROM "reminders";--> statement-breakpoint
DROP TABLE "mail_jobs" CASCADE;--> statement-breakpoint
DROP TABLE "reminders" CASCADE;