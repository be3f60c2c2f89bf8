CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"handle" text,
	"display_name" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"birth_date" date,
	"country_code" text,
	"risk_acknowledged_at" timestamp (3) with time zone,
	"activity_public" boolean DEFAULT false NOT NULL,
	"fiat_currency" text DEFAULT 'USD' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"chain_family" text NOT NULL,
	"address" text NOT NULL,
	"provider_wallet_id" text NOT NULL,
	"active_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "wallets_address_unique" UNIQUE("address"),
	CONSTRAINT "wallets_userId_chainFamily_unique" UNIQUE("user_id","chain_family")
);
--> statement-breakpoint
CREATE TABLE "deposit_cursors" (
	"network_id" text NOT NULL,
	"key" text NOT NULL,
	"value" text NOT NULL,
	CONSTRAINT "deposit_cursors_network_id_key_pk" PRIMARY KEY("network_id","key")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"owner" text NOT NULL,
	"shown" jsonb NOT NULL,
	"plan" jsonb NOT NULL,
	"sponsor_outlay" numeric(78, 0),
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"quote_id" uuid,
	"purpose" text NOT NULL,
	"network_id" text NOT NULL,
	"owner" text NOT NULL,
	"status" text NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"ending" text,
	"watched" boolean DEFAULT false NOT NULL,
	"tx_hash" text,
	"from_token_id" text NOT NULL,
	"to_token_id" text NOT NULL,
	"from_token" jsonb NOT NULL,
	"to_token" jsonb NOT NULL,
	"amount_in" numeric(78, 0) NOT NULL,
	"amount_out" numeric(78, 0),
	"fee_amount" numeric(78, 0) NOT NULL,
	"value_usd" numeric(78, 0),
	"network_cost" numeric(78, 0),
	"network_cost_usd" numeric(78, 0),
	"gas_advance" numeric(78, 0),
	"repayment" numeric(78, 0),
	"leftover" jsonb,
	"replaces_trade_id" uuid,
	"quote" jsonb,
	"plan" jsonb,
	"sponsor_outlay" numeric(78, 0),
	"unsigned" jsonb,
	"built_at" timestamp (3) with time zone,
	"submission" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "trades_quoteId_unique" UNIQUE("quote_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "wallets_chain_family_active_at_index" ON "wallets" USING btree ("chain_family","active_at");--> statement-breakpoint
CREATE INDEX "quotes_expires_at_index" ON "quotes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "trades_user_id_created_at_id_index" ON "trades" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "trades_user_id_from_token_id_settled_at_index" ON "trades" USING btree ("user_id","from_token_id","settled_at");--> statement-breakpoint
CREATE INDEX "trades_user_id_to_token_id_settled_at_index" ON "trades" USING btree ("user_id","to_token_id","settled_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trades_one_in_flight" ON "trades" USING btree ("owner","network_id") WHERE "trades"."status" in ('pending_signature', 'submitted');--> statement-breakpoint
CREATE UNIQUE INDEX "trades_one_per_hash" ON "trades" USING btree ("owner","network_id","tx_hash") WHERE "trades"."purpose" = 'deposit';--> statement-breakpoint
CREATE INDEX "trades_owner_network_id_submitted_at_index" ON "trades" USING btree ("owner","network_id","submitted_at");--> statement-breakpoint
CREATE INDEX "trades_tx_hash_index" ON "trades" USING btree ("tx_hash");--> statement-breakpoint
CREATE INDEX "trades_watched" ON "trades" USING btree ("network_id") WHERE "trades"."watched";