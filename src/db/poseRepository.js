function parsePose(row) {
  return { ...row, isCustom: Boolean(row.isCustom) };
}

/** Returns the catalog in calling order, followed by the custom poses. */
export async function listPoses(database) {
  const rows = await database.queryRows('SELECT * FROM poseTemplates ORDER BY "order"');
  return rows.map(parsePose);
}

export async function insertCustomPose(database, { id, name }) {
  await database.runStatement(
    `INSERT INTO poseTemplates (id, name, "order", isCustom)
     SELECT ?, ?, MAX("order") + 1, 1 FROM poseTemplates`,
    [id, name],
  );
}
