ALTER TABLE "receipts" DROP CONSTRAINT "receipts_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "client_id" uuid;--> statement-breakpoint
CREATE UNIQUE INDEX "groups_created_by_client_id_index" ON "groups" USING btree ("created_by","client_id");