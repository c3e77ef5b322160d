CREATE TYPE "public"."daily_level" AS ENUM('beginner', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."entitlement_source" AS ENUM('store');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('password', 'apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('appStore', 'playStore');--> statement-breakpoint
CREATE TYPE "public"."collection_kind" AS ENUM('tsume', 'tesuji');--> statement-breakpoint
CREATE TYPE "public"."collection_origin" AS ENUM('licensed', 'original');--> statement-breakpoint
CREATE TYPE "public"."attempt_mode" AS ENUM('normal', 'timeAttack', 'flash', 'daily', 'review');--> statement-breakpoint
CREATE TYPE "public"."attempt_result" AS ENUM('correct', 'wrong', 'timeout', 'gaveUp');--> statement-breakpoint
CREATE TYPE "public"."drill_mode" AS ENUM('timeAttack', 'flash');--> statement-breakpoint
CREATE TYPE "public"."drill_order" AS ENUM('sequential', 'random', 'unsolvedFirst');--> statement-breakpoint
CREATE TYPE "public"."note_tag" AS ENUM('strong', 'weak');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('running', 'finished', 'abandoned');--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"source" "entitlement_source" DEFAULT 'store' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" "store" NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "purchases_pkey" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"password_hash" text,
	"email" text,
	"daily_level" "daily_level" DEFAULT 'beginner' NOT NULL,
	"sound_on" boolean DEFAULT true NOT NULL,
	"show_coords" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"last_change_number" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_identity_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "collection_kind" NOT NULL,
	"origin" "collection_origin" DEFAULT 'original' NOT NULL,
	"title" text NOT NULL,
	"theme" text,
	"premium" boolean DEFAULT true NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	"problem_count" integer DEFAULT 0 NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "collections_title_is_not_blank" CHECK (btrim("collections"."title") <> ''),
	CONSTRAINT "collections_translations_are_text_by_language" CHECK (jsonb_typeof("collections"."translations") = 'object'
    and not "collections"."translations" @? 'strict $.* ? (@.type() != "object")'
    and not "collections"."translations" @? 'strict $.*.* ? (@.type() != "string")')
);
--> statement-breakpoint
CREATE TABLE "columns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"premium" boolean DEFAULT true NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT date_trunc('second', now()) NOT NULL,
	"motifs" text[] DEFAULT '{}' NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "columns_title_is_not_blank" CHECK (btrim("columns"."title") <> ''),
	CONSTRAINT "columns_published_at_is_a_real_date" CHECK ("columns"."published_at" between '1900-01-01Z' and '9999-01-01Z'),
	CONSTRAINT "columns_motifs_have_no_null" CHECK (array_position("columns"."motifs", null) is null),
	CONSTRAINT "columns_translations_are_text_by_language" CHECK (jsonb_typeof("columns"."translations") = 'object'
    and not "columns"."translations" @? 'strict $.* ? (@.type() != "object")'
    and not "columns"."translations" @? 'strict $.*.* ? (@.type() != "string")')
);
--> statement-breakpoint
CREATE TABLE "daily_problems" (
	"date" date NOT NULL,
	"level" "daily_level" NOT NULL,
	"problem_id" uuid NOT NULL,
	CONSTRAINT "daily_problems_one_per_date_and_level" PRIMARY KEY("date","level")
);
--> statement-breakpoint
CREATE TABLE "problems" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collection_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sfen" text NOT NULL,
	"mate_length" integer,
	"instruction" text NOT NULL,
	"solution" text[] NOT NULL,
	"alt_first_moves" text[] DEFAULT '{}' NOT NULL,
	"hint" text,
	"explanation" text DEFAULT '' NOT NULL,
	"motifs" text[] DEFAULT '{}' NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "problems_number_is_positive" CHECK ("problems"."number" > 0),
	CONSTRAINT "problems_mate_length_is_odd" CHECK ("problems"."mate_length" % 2 = 1),
	CONSTRAINT "problems_solution_has_a_move" CHECK (cardinality("problems"."solution") > 0),
	CONSTRAINT "problems_solution_has_no_null" CHECK (array_position("problems"."solution", null) is null),
	CONSTRAINT "problems_alt_first_moves_have_no_null" CHECK (array_position("problems"."alt_first_moves", null) is null),
	CONSTRAINT "problems_motifs_have_no_null" CHECK (array_position("problems"."motifs", null) is null),
	CONSTRAINT "problems_translations_are_text_by_language" CHECK (jsonb_typeof("problems"."translations") = 'object'
    and not "problems"."translations" @? 'strict $.* ? (@.type() != "object")'
    and not "problems"."translations" @? 'strict $.*.* ? (@.type() != "string")')
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"problem_id" uuid NOT NULL,
	"session_id" uuid,
	"mode" "attempt_mode" NOT NULL,
	"result" "attempt_result" NOT NULL,
	"time_ms" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"daily_date" date
);
--> statement-breakpoint
CREATE TABLE "note_collections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"moved_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "note_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"note_collection_id" uuid NOT NULL,
	"problem_id" uuid NOT NULL,
	"tag" "note_tag" NOT NULL,
	"memo" text NOT NULL,
	"sort_order" integer NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "note_items_once_per_note" UNIQUE("note_collection_id","problem_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"mode" "drill_mode" NOT NULL,
	"collection_id" uuid NOT NULL,
	"question_order" "drill_order" NOT NULL,
	"answer_sec" integer NOT NULL,
	"display_sec" integer,
	"total" integer NOT NULL,
	"correct" integer NOT NULL,
	"avg_time_ms" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"state" "session_state" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_problems" ADD CONSTRAINT "daily_problems_problem_id_problems_id_fk" FOREIGN KEY ("problem_id") REFERENCES "public"."problems"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problems" ADD CONSTRAINT "problems_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_problem_id_problems_id_fk" FOREIGN KEY ("problem_id") REFERENCES "public"."problems"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_collections" ADD CONSTRAINT "note_collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_items" ADD CONSTRAINT "note_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_items" ADD CONSTRAINT "note_items_note_collection_id_note_collections_id_fk" FOREIGN KEY ("note_collection_id") REFERENCES "public"."note_collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_items" ADD CONSTRAINT "note_items_problem_id_problems_id_fk" FOREIGN KEY ("problem_id") REFERENCES "public"."problems"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_deletion_index" ON "users" USING btree ("deletion_requested_at") WHERE deletion_requested_at is not null;--> statement-breakpoint
CREATE INDEX "daily_problems_problem_index" ON "daily_problems" USING btree ("problem_id");--> statement-breakpoint
CREATE INDEX "attempts_changes_index" ON "attempts" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "attempts_problem_index" ON "attempts" USING btree ("problem_id","user_id");--> statement-breakpoint
CREATE INDEX "attempts_session_index" ON "attempts" USING btree ("session_id") WHERE session_id is not null;--> statement-breakpoint
CREATE INDEX "note_collections_changes_index" ON "note_collections" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "note_items_changes_index" ON "note_items" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "note_items_problem_index" ON "note_items" USING btree ("problem_id","user_id");--> statement-breakpoint
CREATE INDEX "sessions_changes_index" ON "sessions" USING btree ("user_id","change_number");