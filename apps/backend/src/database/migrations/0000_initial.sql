CREATE TYPE "public"."article_status" AS ENUM('draft', 'scheduled', 'published', 'unpublished');--> statement-breakpoint
CREATE TYPE "public"."feed_entity_type" AS ENUM('articles', 'videos', 'foods');--> statement-breakpoint
CREATE TYPE "public"."video_status" AS ENUM('published', 'unpublished');--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"title" text NOT NULL,
	"body_markdown" text NOT NULL,
	"body_html" text NOT NULL,
	"category" text NOT NULL,
	"language" text,
	"status" "article_status" DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "articles_published_at_check" CHECK (("articles"."status" = 'draft') = ("articles"."published_at" is null))
);
--> statement-breakpoint
CREATE TABLE "feed_changes" (
	"entity_type" "feed_entity_type" NOT NULL,
	"entity_id" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feed_changes_entity_type_entity_id_pk" PRIMARY KEY("entity_type","entity_id"),
	CONSTRAINT "feed_changes_changed_at_unique" UNIQUE("changed_at")
);
--> statement-breakpoint
CREATE TABLE "feed_meta" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"meter_shop_url" text,
	"meter_text" text NOT NULL,
	"meter_text_en" text,
	CONSTRAINT "feed_meta_single_row_check" CHECK ("feed_meta"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"id" text PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"category" text NOT NULL,
	"serving_label" text NOT NULL,
	"serving_label_ar" text,
	"serving_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "foods_serving_check" CHECK ("foods"."serving_g" > 0 and "foods"."serving_g" < 'Infinity'),
	CONSTRAINT "foods_carbs_check" CHECK ("foods"."carbs_g" between 0 and "foods"."serving_g")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" text NOT NULL,
	"name" text NOT NULL,
	"child_age" double precision,
	"body" text NOT NULL,
	"reply" text,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"replied_at" timestamp (3) with time zone,
	CONSTRAINT "messages_client_id_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" text NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"relation" text NOT NULL,
	"child_birth_year" integer,
	"phone" text NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "registrations_client_id_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "seeded_articles" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unpublished_foods" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"title" text NOT NULL,
	"url" text NOT NULL,
	"thumb_url" text,
	"duration_sec" integer NOT NULL,
	"language" text,
	"status" "video_status" DEFAULT 'published' NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "articles_updated_at_index" ON "articles" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "articles_scheduled_index" ON "articles" USING btree ("published_at") WHERE "articles"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "messages_unanswered_index" ON "messages" USING btree ("created_at") WHERE "messages"."reply" is null;--> statement-breakpoint
CREATE INDEX "messages_answered_index" ON "messages" USING btree ("replied_at") WHERE "messages"."reply" is not null;--> statement-breakpoint
CREATE INDEX "registrations_created_at_index" ON "registrations" USING btree ("created_at");