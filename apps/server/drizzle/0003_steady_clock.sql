CREATE TABLE "clock_readings" (
	"steady_at" bigint PRIMARY KEY NOT NULL,
	"wall_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "steady_joined_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "talks" ADD COLUMN "steady_started_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "talks_group_id_steady_started_at_index" ON "talks" USING btree ("group_id","steady_started_at");--> statement-breakpoint
-- The steady clock begins at the wall time, so the two agree on all that came before it.
UPDATE "memberships" SET "steady_joined_at" = extract(epoch from "joined_at") * 1000;--> statement-breakpoint
UPDATE "talks" SET "steady_started_at" = extract(epoch from "started_at") * 1000;
