CREATE TABLE "discogs_attempts" (
	"secret_digest" text PRIMARY KEY NOT NULL,
	"request_token" text NOT NULL,
	"encrypted_token_secret" text NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "discogs_attempts_requestToken_unique" UNIQUE("request_token")
);
--> statement-breakpoint
CREATE TABLE "discogs_collection_adds" (
	"account_id" uuid NOT NULL,
	"release_id" integer NOT NULL,
	"sent_at" bigint NOT NULL,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	CONSTRAINT "discogs_collection_adds_account_id_release_id_pk" PRIMARY KEY("account_id","release_id")
);
--> statement-breakpoint
CREATE TABLE "discogs_connections" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"discogs_user_id" bigint NOT NULL,
	"username" text NOT NULL,
	"encrypted_token" text NOT NULL,
	"encrypted_token_secret" text NOT NULL,
	"is_revoked" boolean DEFAULT false NOT NULL,
	"leased_until" bigint DEFAULT 0 NOT NULL,
	"delay" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"wantlist_read_at" bigint,
	"wantlist_revision" integer DEFAULT 0 NOT NULL,
	"imported_at" bigint
);
--> statement-breakpoint
CREATE TABLE "discogs_list_reads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"list" text NOT NULL,
	"next_page" integer DEFAULT 1 NOT NULL,
	"pass_count" integer DEFAULT 1 NOT NULL,
	"read_count" integer DEFAULT 0 NOT NULL,
	"total_count" integer,
	"started_at" bigint NOT NULL,
	"finished_at" bigint,
	CONSTRAINT "discogs_list_reads_accountId_list_unique" UNIQUE("account_id","list")
);
--> statement-breakpoint
CREATE TABLE "discogs_list_rows" (
	"read_id" uuid NOT NULL,
	"row_id" bigint NOT NULL,
	"record" jsonb,
	CONSTRAINT "discogs_list_rows_read_id_row_id_pk" PRIMARY KEY("read_id","row_id")
);
--> statement-breakpoint
CREATE TABLE "discogs_wants" (
	"account_id" uuid NOT NULL,
	"release_id" integer NOT NULL,
	"state" text NOT NULL,
	"written_at" bigint DEFAULT 0 NOT NULL,
	"imported_record_id" uuid,
	CONSTRAINT "discogs_wants_account_id_release_id_pk" PRIMARY KEY("account_id","release_id")
);
--> statement-breakpoint
CREATE TABLE "media_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "discogs_collection_adds" ADD CONSTRAINT "discogs_collection_adds_account_id_discogs_connections_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."discogs_connections"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discogs_connections" ADD CONSTRAINT "discogs_connections_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discogs_list_reads" ADD CONSTRAINT "discogs_list_reads_account_id_discogs_connections_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."discogs_connections"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discogs_list_rows" ADD CONSTRAINT "discogs_list_rows_read_id_discogs_list_reads_id_fk" FOREIGN KEY ("read_id") REFERENCES "public"."discogs_list_reads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discogs_wants" ADD CONSTRAINT "discogs_wants_account_id_discogs_connections_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."discogs_connections"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_cache_expires_at_index" ON "media_cache" USING btree ("expires_at");