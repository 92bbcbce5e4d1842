CREATE TABLE "not_backed_up"."spooled_audio" (
	"talk_id" uuid NOT NULL,
	"from_seq" smallint NOT NULL,
	"frame_counts" smallint[] NOT NULL,
	"audio" "bytea" NOT NULL,
	CONSTRAINT "spooled_audio_talk_id_from_seq_pk" PRIMARY KEY("talk_id","from_seq")
);
--> statement-breakpoint
CREATE TABLE "not_backed_up"."spooled_talks" (
	"talk_id" uuid PRIMARY KEY NOT NULL,
	"speaker_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL,
	"bytes" integer
);
--> statement-breakpoint
DROP INDEX "talks_speaker_id_index";--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "talk_rev" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "talks" ADD COLUMN "rev" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "talks" ADD COLUMN "follows" uuid;--> statement-breakpoint
ALTER TABLE "talks" ADD COLUMN "packet_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "talks" ADD COLUMN "played_ms" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "talks" ADD COLUMN "end_reason" text;--> statement-breakpoint
ALTER TABLE "not_backed_up"."spooled_audio" ADD CONSTRAINT "spooled_audio_talk_id_spooled_talks_talk_id_fk" FOREIGN KEY ("talk_id") REFERENCES "not_backed_up"."spooled_talks"("talk_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "not_backed_up"."spooled_talks" ADD CONSTRAINT "spooled_talks_talk_id_talks_id_fk" FOREIGN KEY ("talk_id") REFERENCES "public"."talks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "not_backed_up"."spooled_talks" ADD CONSTRAINT "spooled_talks_speaker_id_users_id_fk" FOREIGN KEY ("speaker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "spooled_talks_expires_at_index" ON "not_backed_up"."spooled_talks" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "talks_group_id_rev_index" ON "talks" USING btree ("group_id","rev");--> statement-breakpoint
CREATE INDEX "talks_speaker_id_steady_started_at_index" ON "talks" USING btree ("speaker_id","steady_started_at");--> statement-breakpoint
CREATE INDEX "talks_group_id_index" ON "talks" USING btree ("group_id") WHERE "talks"."ended_at" is null;--> statement-breakpoint
-- Speech does not compress, and a second of it fits on a page, so neither is worth trying on each write.
ALTER TABLE "not_backed_up"."spooled_audio" ALTER COLUMN "audio" SET STORAGE EXTERNAL, SET (toast_tuple_target = 8160);--> statement-breakpoint
-- Earlier talks are numbered in the order spoken. No more of their audio will come, and whoever heard one heard all of it.
UPDATE "talks" SET "rev" = "place", "packet_count" = ceil("duration_ms" / 100.0),
	"end_reason" = CASE WHEN "ended_at" IS NOT NULL THEN 'released' END,
	"played_ms" = (SELECT coalesce(jsonb_object_agg("listener", "duration_ms"), '{}') FROM unnest("heard_by") AS "listener")
FROM (SELECT "id", row_number() OVER (PARTITION BY "group_id" ORDER BY "steady_started_at") AS "place" FROM "talks") AS "numbered"
WHERE "numbered"."id" = "talks"."id";--> statement-breakpoint
UPDATE "groups" SET "talk_rev" = (SELECT count(*) FROM "talks" WHERE "group_id" = "groups"."id");--> statement-breakpoint
ALTER TABLE "talks" DROP COLUMN "heard_by";
