CREATE TABLE `gazetteer_cells` (
	`cell_id` bigint NOT NULL,
	`import_id` int NOT NULL,
	`chunk_id` int NOT NULL,
	`feature_count` int NOT NULL,
	`features` mediumblob NOT NULL,
	CONSTRAINT `gazetteer_cells_cell_id_import_id_chunk_id_pk` PRIMARY KEY(`cell_id`,`import_id`,`chunk_id`)
);
--> statement-breakpoint
CREATE INDEX `gazetteer_cells_import` ON `gazetteer_cells` (`import_id`);