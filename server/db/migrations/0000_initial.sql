CREATE TABLE "age_refusals" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"recipient_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sends" integer NOT NULL,
	"counted_from" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "channel_members" (
	"channel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "channel_members_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "channel_members_channel_id_user_id_pk" PRIMARY KEY("channel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "channels_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"member_count" integer DEFAULT 1 NOT NULL,
	"retry_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "channels_seq_unique" UNIQUE("seq"),
	CONSTRAINT "channels_ownerId_retryKey_unique" UNIQUE("owner_id","retry_key")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"last_seq" bigint DEFAULT 0 NOT NULL,
	"read_seq" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "conversation_members_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id"),
	CONSTRAINT "conversation_members_userId_peerId_unique" UNIQUE("user_id","peer_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"channel_id" uuid,
	"conversation_id" uuid,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"text" text NOT NULL,
	"token_id" text,
	"mentioned_ids" uuid[],
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_seq_unique" UNIQUE("seq"),
	CONSTRAINT "messages_senderId_clientId_unique" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"accused_id" uuid NOT NULL,
	"evidence" jsonb NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"alerted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"report_id" uuid NOT NULL,
	"staff_email" text NOT NULL,
	"action" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_leases" (
	"name" text PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "avatars" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "avatars_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "blocks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "feed_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "feed_items_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"token_id" text,
	"stance" text,
	"mentioned_ids" uuid[],
	"price_usd" numeric(78, 0),
	"held_amount" numeric(78, 0),
	"reduced" boolean DEFAULT false NOT NULL,
	"recheck_at" timestamp (3) with time zone,
	"hidden" boolean DEFAULT false NOT NULL,
	"retry_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "follows_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "profile_counts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"followers" integer DEFAULT 0 NOT NULL,
	"following" integer DEFAULT 0 NOT NULL,
	"posts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"author_id" uuid NOT NULL,
	"token_id" text NOT NULL,
	"stance" text NOT NULL,
	"cast_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "votes_author_id_token_id_pk" PRIMARY KEY("author_id","token_id")
);
--> statement-breakpoint
CREATE TABLE "candles" (
	"token_id" text NOT NULL,
	"range" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"network_id" text NOT NULL,
	"open" numeric(78, 0) NOT NULL,
	"high" numeric(78, 0) NOT NULL,
	"low" numeric(78, 0) NOT NULL,
	"close" numeric(78, 0) NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	CONSTRAINT "candles_token_id_range_start_pk" PRIMARY KEY("token_id","range","start")
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"usd_per_unit" numeric(78, 0) NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_snapshots" (
	"network_id" text PRIMARY KEY NOT NULL,
	"prices" jsonb NOT NULL,
	"sampled_at" timestamp (3) with time zone NOT NULL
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
	"native_needed" numeric(78, 0) NOT NULL,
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
	"notice_due" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "trades_quoteId_unique" UNIQUE("quote_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_members" ADD CONSTRAINT "channel_members_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_members" ADD CONSTRAINT "channel_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_accused_id_users_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "avatars" ADD CONSTRAINT "avatars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_counts" ADD CONSTRAINT "profile_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_handle_prefix" ON "users" USING btree ("handle" collate "C");--> statement-breakpoint
CREATE INDEX "users_name_prefix" ON "users" USING btree (lower("display_name") collate "C","id");--> statement-breakpoint
CREATE INDEX "users_unfinished" ON "users" USING btree ("created_at") WHERE "users"."birth_date" is null and "users"."email" is not null;--> statement-breakpoint
CREATE INDEX "wallets_chain_family_active_at_index" ON "wallets" USING btree ("chain_family","active_at");--> statement-breakpoint
CREATE INDEX "channel_members_user_id_seq_index" ON "channel_members" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "conversation_members_user_id_last_seq_index" ON "conversation_members" USING btree ("user_id","last_seq");--> statement-breakpoint
CREATE INDEX "messages_channel_id_kind_seq_index" ON "messages" USING btree ("channel_id","kind","seq") WHERE "messages"."channel_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_conversation_id_seq_index" ON "messages" USING btree ("conversation_id","seq") WHERE "messages"."conversation_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_status_due_at_id_index" ON "reports" USING btree ("status","due_at","id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "staff_actions_report_id_index" ON "staff_actions" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "feed_items_seq_index" ON "feed_items" USING btree ("seq") WHERE "feed_items"."seq" > 0;--> statement-breakpoint
CREATE INDEX "feed_items_author_id_seq_kind_index" ON "feed_items" USING btree ("author_id","seq","kind");--> statement-breakpoint
CREATE INDEX "feed_items_token_id_seq_index" ON "feed_items" USING btree ("token_id","seq") WHERE "feed_items"."kind" = 'post' and "feed_items"."token_id" is not null;--> statement-breakpoint
CREATE INDEX "feed_items_token_id_stance_seq_index" ON "feed_items" USING btree ("token_id","stance","seq") WHERE "feed_items"."kind" = 'post' and "feed_items"."token_id" is not null;--> statement-breakpoint
CREATE INDEX "feed_items_author_id_token_id_seq_index" ON "feed_items" USING btree ("author_id","token_id","seq") WHERE "feed_items"."kind" = 'post' and "feed_items"."token_id" is not null;--> statement-breakpoint
CREATE INDEX "feed_items_recheck_at_index" ON "feed_items" USING btree ("recheck_at") WHERE "feed_items"."recheck_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "feed_items_author_id_retry_key_index" ON "feed_items" USING btree ("author_id","retry_key") WHERE "feed_items"."retry_key" is not null;--> statement-breakpoint
CREATE INDEX "follows_follower_id_seq_index" ON "follows" USING btree ("follower_id","seq");--> statement-breakpoint
CREATE INDEX "follows_followee_id_seq_index" ON "follows" USING btree ("followee_id","seq");--> statement-breakpoint
CREATE INDEX "profile_counts_followers_posts_index" ON "profile_counts" USING btree ("followers","posts");--> statement-breakpoint
CREATE INDEX "votes_token_id_cast_at_index" ON "votes" USING btree ("token_id","cast_at");--> statement-breakpoint
CREATE INDEX "candles_range_start_network_id_index" ON "candles" USING btree ("range","start","network_id");--> statement-breakpoint
CREATE INDEX "quotes_expires_at_index" ON "quotes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "trades_user_id_created_at_id_index" ON "trades" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "trades_user_id_from_token_id_settled_at_index" ON "trades" USING btree ("user_id","from_token_id","settled_at");--> statement-breakpoint
CREATE INDEX "trades_user_id_to_token_id_settled_at_index" ON "trades" USING btree ("user_id","to_token_id","settled_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trades_one_in_flight" ON "trades" USING btree ("owner","network_id") WHERE "trades"."status" in ('pending_signature', 'submitted');--> statement-breakpoint
CREATE UNIQUE INDEX "trades_one_per_hash" ON "trades" USING btree ("owner","network_id","tx_hash") WHERE "trades"."purpose" = 'deposit';--> statement-breakpoint
CREATE INDEX "trades_unfinished" ON "trades" USING btree ("owner","network_id") WHERE "trades"."status" = 'pending_signature' or "trades"."watched" or "trades"."ending" = 'expired';--> statement-breakpoint
CREATE INDEX "trades_awaiting_signature" ON "trades" USING btree ("created_at") WHERE "trades"."status" = 'pending_signature';--> statement-breakpoint
CREATE INDEX "trades_sponsored_by_owner" ON "trades" USING btree ("owner","network_id") WHERE "trades"."sponsor_outlay" is not null;--> statement-breakpoint
CREATE INDEX "trades_sponsored_by_time" ON "trades" USING btree ("submitted_at") WHERE "trades"."sponsor_outlay" is not null;--> statement-breakpoint
CREATE INDEX "trades_notice_due" ON "trades" USING btree ("user_id") WHERE "trades"."notice_due";--> statement-breakpoint
CREATE INDEX "trades_replacing" ON "trades" USING btree ("replaces_trade_id") WHERE "trades"."replaces_trade_id" is not null;--> statement-breakpoint
CREATE INDEX "trades_tx_hash_index" ON "trades" USING btree ("tx_hash");--> statement-breakpoint
CREATE INDEX "trades_watched" ON "trades" USING btree ("network_id") WHERE "trades"."watched";