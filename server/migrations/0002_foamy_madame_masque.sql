CREATE SEQUENCE "public"."order_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "order_history" (
	"order_id" uuid NOT NULL,
	"entry_index" smallint NOT NULL,
	"status" text NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "order_history_order_id_entry_index_pk" PRIMARY KEY("order_id","entry_index")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"medicine_id" integer NOT NULL,
	"line_index" smallint NOT NULL,
	"pack" jsonb NOT NULL,
	"manufacturer" text NOT NULL,
	"qty" integer NOT NULL,
	"price_kopecks" integer NOT NULL,
	"requested_price_kopecks" integer NOT NULL,
	"is_missing" boolean DEFAULT false NOT NULL,
	"baseline_on_hand" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_order_id_medicine_id_pk" PRIMARY KEY("order_id","medicine_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" text NOT NULL,
	"checkout_id" uuid,
	"account_id" uuid,
	"pharmacy_id" integer NOT NULL,
	"pharmacy" jsonb NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"comment" text NOT NULL,
	"status" text NOT NULL,
	"rejection_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"pickup_by" timestamp with time zone,
	"status_updated_at" timestamp with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "void_order_ids" (
	"account_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	CONSTRAINT "void_order_ids_account_id_order_id_pk" PRIMARY KEY("account_id","order_id")
);
--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_medicine_id_medicines_id_fk" FOREIGN KEY ("medicine_id") REFERENCES "public"."medicines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "void_order_ids" ADD CONSTRAINT "void_order_ids_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_number_pharmacy_index" ON "orders" USING btree ("number","pharmacy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_live_number_index" ON "orders" USING btree ("number") WHERE "orders"."status" in ('submitted', 'confirmed', 'ready');--> statement-breakpoint
CREATE INDEX "orders_account_index" ON "orders" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_pharmacy_index" ON "orders" USING btree ("pharmacy_id","status","status_updated_at");--> statement-breakpoint
CREATE INDEX "orders_revision_index" ON "orders" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "orders_pickup_deadline_index" ON "orders" USING btree ("pickup_by") WHERE "orders"."status" = 'ready';