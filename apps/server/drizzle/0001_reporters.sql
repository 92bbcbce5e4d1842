CREATE TABLE "reporters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"login_id" uuid NOT NULL,
	"claim" text NOT NULL,
	"heard_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "logins" ADD COLUMN "reporting_stopped_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "fixes" ADD COLUMN "device_time_ms" double precision;--> statement-breakpoint
ALTER TABLE "fixes" ADD COLUMN "login_id" uuid;--> statement-breakpoint
ALTER TABLE "reporters" ADD CONSTRAINT "reporters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reporters" ADD CONSTRAINT "reporters_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
DELETE FROM "fixes" WHERE "user_id" NOT IN (SELECT "user_id" FROM "logins");
