CREATE TABLE "replaced_subscriptions" (
	"id_digest" text PRIMARY KEY NOT NULL,
	"replaced_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_limits" (
	"provider" text PRIMARY KEY NOT NULL,
	"request_times" bigint[] DEFAULT '{}' NOT NULL,
	"paused_until" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_rows" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"synced_at" bigint NOT NULL,
	"fields" jsonb,
	CONSTRAINT "sync_rows_account_id_id_table_name_pk" PRIMARY KEY("account_id","id","table_name")
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"last_synced_at" bigint DEFAULT 0 NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crash_reports" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "crash_reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"kind" text NOT NULL,
	"error_name" text NOT NULL,
	"frames" text[] NOT NULL,
	"app_version" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "usage_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"event" text NOT NULL,
	"install_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sync_rows" ADD CONSTRAINT "sync_rows_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sync_rows_account_id_synced_at_index" ON "sync_rows" USING btree ("account_id","synced_at");--> statement-breakpoint
CREATE INDEX "crash_reports_received_at_index" ON "crash_reports" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "usage_events_received_at_index" ON "usage_events" USING btree ("received_at");--> statement-breakpoint
CREATE UNIQUE INDEX "usage_events_install_id_event_at_index" ON "usage_events" USING btree ("install_id","event","at");