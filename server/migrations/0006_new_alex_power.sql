CREATE TABLE "unmatched_stock" (
	"pharmacy_id" integer PRIMARY KEY NOT NULL,
	"names_by_barcode" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "unmatched_stock" ADD CONSTRAINT "unmatched_stock_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;