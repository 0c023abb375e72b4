ALTER TABLE "medicines" DROP CONSTRAINT "medicines_key_unique";--> statement-breakpoint
ALTER TABLE "medicines" DROP COLUMN "key";--> statement-breakpoint
ALTER TABLE "medicines" DROP COLUMN "active_ingredients";