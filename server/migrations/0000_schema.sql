CREATE SEQUENCE "public"."order_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text,
	"consented_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"phone_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "catalogue_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"imported_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "medicines_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"pack_id" integer NOT NULL,
	"barcode" text,
	"manufacturer" text NOT NULL,
	"source_row" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "packs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"product_id" integer NOT NULL,
	"form" text NOT NULL,
	"dosage" text NOT NULL,
	"pack_size" integer NOT NULL,
	"pack_label" text NOT NULL,
	"amount" double precision,
	"unit" text NOT NULL,
	"active_ingredients" text[] NOT NULL,
	"prescription_required" boolean NOT NULL,
	"prescription_known" boolean NOT NULL,
	"restricted" boolean NOT NULL,
	CONSTRAINT "packs_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "products_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"trade_name" text NOT NULL,
	CONSTRAINT "products_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"pharmacy_id" integer NOT NULL,
	"medicine_id" integer NOT NULL,
	"city_id" integer NOT NULL,
	"pack_id" integer NOT NULL,
	"price_kopecks" integer NOT NULL,
	"on_hand" integer NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "offers_pharmacy_id_medicine_id_pk" PRIMARY KEY("pharmacy_id","medicine_id"),
	CONSTRAINT "offers_quantities_not_negative" CHECK ("offers"."on_hand" >= 0 and "offers"."held" >= 0)
);
--> statement-breakpoint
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
CREATE TABLE "pharmacies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pharmacies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"external_id" text NOT NULL,
	"city_id" integer NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"stock_updated_at" timestamp with time zone,
	"is_closed" boolean DEFAULT false NOT NULL,
	"are_orders_paused" boolean DEFAULT false NOT NULL,
	"is_24h" boolean NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"phones" jsonb NOT NULL,
	"hours" jsonb NOT NULL,
	CONSTRAINT "pharmacies_external_id_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "pharmacy_keys" (
	"key_hash" text NOT NULL,
	"pharmacy_id" integer NOT NULL,
	CONSTRAINT "pharmacy_keys_key_hash_pharmacy_id_pk" PRIMARY KEY("key_hash","pharmacy_id")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "cities_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"external_id" text NOT NULL,
	"region_id" text NOT NULL,
	"name" text NOT NULL,
	"name_prepositional" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"population" integer NOT NULL,
	"directory_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "cities_external_id_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"sort_order" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unmatched_stock" (
	"pharmacy_id" integer PRIMARY KEY NOT NULL,
	"names_by_barcode" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_documents" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"document" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines" ADD CONSTRAINT "medicines_pack_id_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."packs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_medicine_id_medicines_id_fk" FOREIGN KEY ("medicine_id") REFERENCES "public"."medicines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_medicine_id_medicines_id_fk" FOREIGN KEY ("medicine_id") REFERENCES "public"."medicines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "void_order_ids" ADD CONSTRAINT "void_order_ids_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pharmacies" ADD CONSTRAINT "pharmacies_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pharmacy_keys" ADD CONSTRAINT "pharmacy_keys_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cities" ADD CONSTRAINT "cities_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unmatched_stock" ADD CONSTRAINT "unmatched_stock_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_documents" ADD CONSTRAINT "sync_documents_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sign_in_challenges_phone_hash_index" ON "sign_in_challenges" USING btree ("phone_hash");--> statement-breakpoint
CREATE INDEX "medicines_barcode_index" ON "medicines" USING btree ("barcode");--> statement-breakpoint
CREATE INDEX "medicines_pack_index" ON "medicines" USING btree ("pack_id");--> statement-breakpoint
CREATE INDEX "offers_city_pack_index" ON "offers" USING btree ("city_id","pack_id","pharmacy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_number_pharmacy_index" ON "orders" USING btree ("number","pharmacy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_live_number_index" ON "orders" USING btree ("number") WHERE "orders"."status" in ('submitted', 'confirmed', 'ready');--> statement-breakpoint
CREATE INDEX "orders_account_index" ON "orders" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_pharmacy_index" ON "orders" USING btree ("pharmacy_id","status","status_updated_at");--> statement-breakpoint
CREATE INDEX "orders_revision_index" ON "orders" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "orders_pickup_deadline_index" ON "orders" USING btree ("pickup_by") WHERE "orders"."status" = 'ready';--> statement-breakpoint
CREATE INDEX "pharmacies_city_index" ON "pharmacies" USING btree ("city_id");--> statement-breakpoint
CREATE INDEX "pharmacy_keys_pharmacy_index" ON "pharmacy_keys" USING btree ("pharmacy_id");