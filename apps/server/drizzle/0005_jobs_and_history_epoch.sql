CREATE SCHEMA "not_backed_up";
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"payload" jsonb NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"queued_at" bigint NOT NULL,
	"due_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "not_backed_up"."history_epoch" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "jobs_type_due_at_index" ON "jobs" USING btree ("type","due_at");--> statement-breakpoint
INSERT INTO "not_backed_up"."history_epoch" DEFAULT VALUES;
