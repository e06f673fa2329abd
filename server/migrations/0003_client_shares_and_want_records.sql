ALTER TABLE "discogs_wants" ADD COLUMN "record_id" uuid;--> statement-breakpoint
ALTER TABLE "provider_limits" ADD COLUMN "recent_requests" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_limits" DROP COLUMN "request_times";