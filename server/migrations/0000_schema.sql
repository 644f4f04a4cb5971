CREATE TABLE "apple_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"refresh_token" text NOT NULL,
	"revoke_due_at" timestamp (3) with time zone,
	CONSTRAINT "apple_grants_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"email" text,
	"password_hash" text,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"notifications_on" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "lease_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"name" text NOT NULL,
	"bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lease_reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"home_label" text NOT NULL,
	"nation" text NOT NULL,
	"author_id" uuid NOT NULL,
	"version" integer,
	"published_at" timestamp (3) with time zone,
	"document_id" uuid,
	"terms" jsonb NOT NULL,
	"summary" text NOT NULL,
	"notes" jsonb NOT NULL,
	"findings" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_gateway_entries" (
	"key" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"reference" text NOT NULL,
	"refunds" text,
	CONSTRAINT "test_gateway_entries_reference_unique" UNIQUE("reference"),
	CONSTRAINT "test_gateway_entries_refunds_unique" UNIQUE("refunds")
);
--> statement-breakpoint
CREATE TABLE "concierge_transfers" (
	"key" text PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"refund_of" text,
	"amount_pence" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reference" text,
	"url" text,
	"test" boolean NOT NULL,
	"busy_until" timestamp (3) with time zone,
	"check_at" timestamp (3) with time zone DEFAULT clock_timestamp(),
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"settled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "city_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"city" text NOT NULL,
	"place_id" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "concierge_assignments" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "concierge_assignments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"concierge_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "concierge_guests" (
	"request_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"search_id" uuid NOT NULL,
	CONSTRAINT "concierge_guests_request_id_user_id_pk" PRIMARY KEY("request_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "concierge_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "concierge_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender_id" uuid,
	"text" text NOT NULL,
	"card_kind" text,
	"card" jsonb,
	"next" text,
	"property_id" uuid,
	"sent_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "concierge_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "concierge_reads" (
	"request_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	CONSTRAINT "concierge_reads_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "concierge_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"city" text NOT NULL,
	"package" text NOT NULL,
	"status" text NOT NULL,
	"concierge_id" uuid,
	"payment_ref" text,
	"amount_pence" integer NOT NULL,
	"brief" jsonb,
	"tenancy_start" date,
	"waiting_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "concierge_shares" (
	"request_id" uuid NOT NULL,
	"search_id" uuid NOT NULL,
	"status" text NOT NULL,
	"ending" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "concierge_shares_request_id_search_id_pk" PRIMARY KEY("request_id","search_id")
);
--> statement-breakpoint
CREATE TABLE "move_in_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "move_in_tasks_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"doer" text NOT NULL,
	"offset_days" integer,
	"due_on" date,
	"done_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"owner_type" text,
	"owner_id" uuid,
	"search_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"link" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings_revision" (
	"value" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"reference" text,
	"reference_key" text,
	"private_search_id" uuid,
	"address" text NOT NULL,
	"postcode" text NOT NULL,
	"district" text NOT NULL,
	"area" text NOT NULL,
	"nation" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"rent_pcm" integer NOT NULL,
	"deposit" integer NOT NULL,
	"bedrooms" integer NOT NULL,
	"bathrooms" integer NOT NULL,
	"type" text NOT NULL,
	"furnished" boolean NOT NULL,
	"available_from" date NOT NULL,
	"description" text NOT NULL,
	"features" text[] NOT NULL,
	"council_tax_band" text,
	"energy_rating" text,
	"surroundings" jsonb NOT NULL,
	"places_version" text NOT NULL,
	"status" text NOT NULL,
	"taken_down" boolean DEFAULT false NOT NULL,
	"import_digest" text,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"published_at" timestamp (3) with time zone,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"asker_id" uuid NOT NULL,
	"text" text NOT NULL,
	"answer" text,
	"answered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commuters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"search_id" uuid NOT NULL,
	"user_id" uuid,
	"entered_by" uuid NOT NULL,
	"position" integer NOT NULL,
	"label" text NOT NULL,
	"dest_address" text NOT NULL,
	"dest_lat" double precision NOT NULL,
	"dest_lon" double precision NOT NULL,
	"approximate" boolean DEFAULT false NOT NULL,
	"mode" text NOT NULL,
	"max_minutes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_visits" (
	"user_id" uuid NOT NULL,
	"search_id" uuid NOT NULL,
	"at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "search_visits_user_id_search_id_pk" PRIMARY KEY("user_id","search_id")
);
--> statement-breakpoint
CREATE TABLE "searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"city" text NOT NULL,
	"place_id" text NOT NULL,
	"metro" text NOT NULL,
	"center_lat" double precision NOT NULL,
	"center_lon" double precision NOT NULL,
	"bbox" jsonb NOT NULL,
	"widen_km" integer DEFAULT 0 NOT NULL,
	"rent_min" integer NOT NULL,
	"rent_max" integer NOT NULL,
	"bedrooms_min" integer NOT NULL,
	"property_type" text NOT NULL,
	"move_in" date,
	"facility_prefs" jsonb NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"search_id" uuid,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"link" text NOT NULL,
	"merge_key" text,
	"count" integer DEFAULT 1 NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"push_due_at" timestamp (3) with time zone,
	"push_attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_rounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"done_up_to" uuid
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"check_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_sessionId_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"demo" boolean PRIMARY KEY NOT NULL,
	"samples" text
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shortlist_item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"by_concierge" boolean NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"search_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	"cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"search_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "memberships_search_id_user_id_pk" PRIMARY KEY("search_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shortlist_item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"stars" integer NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "shortlist_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"search_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"added_by" uuid NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"source" text NOT NULL,
	"reason" text,
	"ruled_out_at" timestamp (3) with time zone,
	"ruled_out_by" uuid
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"search_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"status" text NOT NULL,
	"asking_rent_pcm" integer NOT NULL,
	"steps" jsonb NOT NULL,
	"shared_at" timestamp (3) with time zone,
	"settled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "viewing_reports" (
	"viewing_id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"posted_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "viewing_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "viewings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"search_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"slot" timestamp (3) with time zone NOT NULL,
	"slots" jsonb NOT NULL,
	"note" text,
	"reason" text,
	"attendee_ids" uuid[] NOT NULL,
	"travel_mode" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_homes" (
	"search_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"hidden_by" uuid NOT NULL,
	"hidden_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "hidden_homes_search_id_property_id_pk" PRIMARY KEY("search_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "interactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"search_id" uuid,
	"value" integer,
	"lesson" jsonb,
	"at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "interactions_one_each" UNIQUE NULLS NOT DISTINCT("user_id","property_id","kind","search_id")
);
--> statement-breakpoint
CREATE TABLE "tastes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"changes" integer DEFAULT 1 NOT NULL,
	"folded" integer DEFAULT 0 NOT NULL,
	"weights" jsonb
);
--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_documents" ADD CONSTRAINT "lease_documents_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_documents" ADD CONSTRAINT "lease_documents_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_reviews" ADD CONSTRAINT "lease_reviews_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_reviews" ADD CONSTRAINT "lease_reviews_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_reviews" ADD CONSTRAINT "lease_reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_reviews" ADD CONSTRAINT "lease_reviews_document_id_lease_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."lease_documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_transfers" ADD CONSTRAINT "concierge_transfers_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_requests" ADD CONSTRAINT "city_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_assignments" ADD CONSTRAINT "concierge_assignments_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_assignments" ADD CONSTRAINT "concierge_assignments_concierge_id_users_id_fk" FOREIGN KEY ("concierge_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_guests" ADD CONSTRAINT "concierge_guests_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_guests" ADD CONSTRAINT "concierge_guest_is_member" FOREIGN KEY ("search_id","user_id") REFERENCES "public"."memberships"("search_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_guests" ADD CONSTRAINT "concierge_client_is_member" FOREIGN KEY ("search_id","client_id") REFERENCES "public"."memberships"("search_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_messages" ADD CONSTRAINT "concierge_messages_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_messages" ADD CONSTRAINT "concierge_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_messages" ADD CONSTRAINT "concierge_messages_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_notes" ADD CONSTRAINT "concierge_notes_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_notes" ADD CONSTRAINT "concierge_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_reads" ADD CONSTRAINT "concierge_reads_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_reads" ADD CONSTRAINT "concierge_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_requests" ADD CONSTRAINT "concierge_requests_concierge_id_users_id_fk" FOREIGN KEY ("concierge_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_shares" ADD CONSTRAINT "concierge_shares_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "concierge_shares" ADD CONSTRAINT "concierge_shares_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "move_in_tasks" ADD CONSTRAINT "move_in_tasks_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_reports" ADD CONSTRAINT "listing_reports_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_reports" ADD CONSTRAINT "listing_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_private_search_id_searches_id_fk" FOREIGN KEY ("private_search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_asker_id_users_id_fk" FOREIGN KEY ("asker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commuters" ADD CONSTRAINT "commuters_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commuters" ADD CONSTRAINT "commuters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commuters" ADD CONSTRAINT "commuters_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_visits" ADD CONSTRAINT "search_visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_visits" ADD CONSTRAINT "search_visits_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "searches" ADD CONSTRAINT "searches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_shortlist_item_id_shortlist_items_id_fk" FOREIGN KEY ("shortlist_item_id") REFERENCES "public"."shortlist_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_shortlist_item_id_shortlist_items_id_fk" FOREIGN KEY ("shortlist_item_id") REFERENCES "public"."shortlist_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_ruled_out_by_users_id_fk" FOREIGN KEY ("ruled_out_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_request_id_concierge_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."concierge_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewing_reports" ADD CONSTRAINT "viewing_reports_viewing_id_viewings_id_fk" FOREIGN KEY ("viewing_id") REFERENCES "public"."viewings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewing_reports" ADD CONSTRAINT "viewing_reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewing_slots" ADD CONSTRAINT "viewing_slots_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewings" ADD CONSTRAINT "viewings_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewings" ADD CONSTRAINT "viewings_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewings" ADD CONSTRAINT "viewings_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_homes" ADD CONSTRAINT "hidden_homes_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_homes" ADD CONSTRAINT "hidden_homes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_homes" ADD CONSTRAINT "hidden_homes_hidden_by_users_id_fk" FOREIGN KEY ("hidden_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interactions" ADD CONSTRAINT "interactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interactions" ADD CONSTRAINT "interactions_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interactions" ADD CONSTRAINT "interactions_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tastes" ADD CONSTRAINT "tastes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_grants_revoke_due_at_index" ON "apple_grants" USING btree ("revoke_due_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "lease_documents_request_id_index" ON "lease_documents" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "lease_documents_uploader_id_index" ON "lease_documents" USING btree ("uploader_id");--> statement-breakpoint
CREATE UNIQUE INDEX "lease_reviews_version" ON "lease_reviews" USING btree ("request_id","property_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "lease_reviews_one_draft" ON "lease_reviews" USING btree ("request_id") WHERE "lease_reviews"."version" is null;--> statement-breakpoint
CREATE INDEX "lease_reviews_document_id_index" ON "lease_reviews" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "concierge_transfers_request_id_index" ON "concierge_transfers" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "concierge_transfers_due" ON "concierge_transfers" USING btree ("check_at") WHERE "concierge_transfers"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "concierge_one_open_charge" ON "concierge_transfers" USING btree ("request_id") WHERE "concierge_transfers"."status" = 'open' and "concierge_transfers"."refund_of" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "concierge_one_refund" ON "concierge_transfers" USING btree ("refund_of") WHERE "concierge_transfers"."status" <> 'declined';--> statement-breakpoint
CREATE UNIQUE INDEX "city_requests_one_each" ON "city_requests" USING btree ("user_id","place_id");--> statement-breakpoint
CREATE INDEX "city_requests_place_id_index" ON "city_requests" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "concierge_assignments_request_id_index" ON "concierge_assignments" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "concierge_guests_user_id_index" ON "concierge_guests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "concierge_guests_search_id_index" ON "concierge_guests" USING btree ("search_id");--> statement-breakpoint
CREATE INDEX "concierge_messages_request_id_position_index" ON "concierge_messages" USING btree ("request_id","position");--> statement-breakpoint
CREATE INDEX "concierge_messages_sender_id_index" ON "concierge_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "concierge_notes_request_id_created_at_index" ON "concierge_notes" USING btree ("request_id","created_at");--> statement-breakpoint
CREATE INDEX "concierge_notes_author_id_index" ON "concierge_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "concierge_reads_request_id_index" ON "concierge_reads" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "concierge_requests_user_id_index" ON "concierge_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "concierge_requests_concierge_id_index" ON "concierge_requests" USING btree ("concierge_id");--> statement-breakpoint
CREATE INDEX "concierge_requests_status_paid_at_index" ON "concierge_requests" USING btree ("status","paid_at");--> statement-breakpoint
CREATE INDEX "concierge_requests_created_at_id_index" ON "concierge_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "concierge_one_open_request" ON "concierge_requests" USING btree ("user_id") WHERE "concierge_requests"."status" in ('awaiting_payment', 'paid', 'assigned', 'active');--> statement-breakpoint
CREATE INDEX "concierge_shares_search_id_index" ON "concierge_shares" USING btree ("search_id");--> statement-breakpoint
CREATE INDEX "move_in_tasks_request_id_index" ON "move_in_tasks" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_position_index" ON "photos" USING btree ("owner_id","position");--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "photos_unattached" ON "photos" USING btree ("created_at") WHERE "photos"."owner_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "listing_reports_one_each" ON "listing_reports" USING btree ("property_id","reporter_id");--> statement-breakpoint
CREATE INDEX "listing_reports_created_at_id_index" ON "listing_reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "listing_reports_reporter_id_index" ON "listing_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "properties_revision_id_index" ON "properties" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "properties_agent_id_created_at_id_index" ON "properties" USING btree ("agent_id","created_at","id");--> statement-breakpoint
CREATE INDEX "properties_places_version_index" ON "properties" USING btree ("places_version");--> statement-breakpoint
CREATE UNIQUE INDEX "properties_reference_key" ON "properties" USING btree ("reference_key");--> statement-breakpoint
CREATE INDEX "questions_property_id_created_at_id_index" ON "questions" USING btree ("property_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_agent_id_created_at_id_index" ON "questions" USING btree ("agent_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_asker_id_index" ON "questions" USING btree ("asker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "commuters_one_per_member" ON "commuters" USING btree ("search_id","user_id");--> statement-breakpoint
CREATE INDEX "commuters_user_id_index" ON "commuters" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "commuters_entered_by_index" ON "commuters" USING btree ("entered_by");--> statement-breakpoint
CREATE INDEX "activity_user_id_created_at_id_index" ON "activity" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "activity_actor_id_index" ON "activity" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "activity_created_at_index" ON "activity" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "activity_push_due" ON "activity" USING btree ("push_due_at") WHERE "activity"."push_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "activity_merge" ON "activity" USING btree ("user_id","merge_key") WHERE not "activity"."read";--> statement-breakpoint
CREATE INDEX "push_tickets_token_index" ON "push_tickets" USING btree ("token");--> statement-breakpoint
CREATE INDEX "comments_shortlist_item_id_created_at_id_index" ON "comments" USING btree ("shortlist_item_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_user_id_index" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invites_search_id_created_at_index" ON "invites" USING btree ("search_id","created_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ratings_one_per_stage" ON "ratings" USING btree ("shortlist_item_id","user_id","stage");--> statement-breakpoint
CREATE INDEX "ratings_user_id_index" ON "ratings" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shortlist_one_per_home" ON "shortlist_items" USING btree ("search_id","property_id");--> statement-breakpoint
CREATE INDEX "shortlist_items_property_id_index" ON "shortlist_items" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "shortlist_items_added_by_index" ON "shortlist_items" USING btree ("added_by");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open" ON "offers" USING btree ("search_id","property_id") WHERE "offers"."status" in ('draft', 'returned', 'sent', 'countered', 'accepted') and not "offers"."settled";--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_accepted" ON "offers" USING btree ("property_id") WHERE "offers"."status" = 'accepted' and not "offers"."settled";--> statement-breakpoint
CREATE INDEX "offers_property_id_index" ON "offers" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "offers_search_id_property_id_index" ON "offers" USING btree ("search_id","property_id");--> statement-breakpoint
CREATE INDEX "offers_request_id_created_at_index" ON "offers" USING btree ("request_id","created_at");--> statement-breakpoint
CREATE INDEX "viewing_reports_author_id_index" ON "viewing_reports" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "viewing_slots_once" ON "viewing_slots" USING btree ("property_id","starts_at");--> statement-breakpoint
CREATE INDEX "viewing_slots_starts_at_index" ON "viewing_slots" USING btree ("starts_at");--> statement-breakpoint
CREATE UNIQUE INDEX "viewings_one_pending" ON "viewings" USING btree ("search_id","property_id") WHERE "viewings"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "viewings_one_per_slot" ON "viewings" USING btree ("property_id","slot") WHERE "viewings"."status" in ('confirmed', 'done');--> statement-breakpoint
CREATE INDEX "viewings_search_id_property_id_index" ON "viewings" USING btree ("search_id","property_id");--> statement-breakpoint
CREATE INDEX "viewings_property_id_index" ON "viewings" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "viewings_requester_id_index" ON "viewings" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "viewings_open" ON "viewings" USING btree ("slot") WHERE "viewings"."status" in ('pending', 'confirmed');--> statement-breakpoint
CREATE INDEX "hidden_homes_hidden_by_index" ON "hidden_homes" USING btree ("hidden_by");--> statement-breakpoint
CREATE VIEW "public"."search_readers" AS (
  select search_id, user_id, role as access from memberships
  union all
  select s.search_id, r.concierge_id, 'concierge'
  from concierge_shares s join concierge_requests r on r.id = s.request_id
  where s.status = 'shared' and r.status in ('assigned', 'active'));