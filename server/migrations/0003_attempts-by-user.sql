DROP INDEX "attempts_problem_index";--> statement-breakpoint
CREATE INDEX "attempts_problem_index" ON "attempts" USING btree ("user_id","problem_id");