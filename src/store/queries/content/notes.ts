import { selectEntitiesById } from "../../../database/entities";
import { selectNotePreviews } from "../../../database/queries/content/notes";
import { api, definePagedSqlQuery, defineSqlQuery } from "../../api";

export const { useGetNotePreviewsInfiniteQuery, useGetNoteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getNotePreviews: build.infiniteQuery(definePagedSqlQuery(["note", "attachment"], selectNotePreviews)),
    /** Includes a deleted note, which the editor must tell from one that is not stored yet. */
    getNote: build.query(
      defineSqlQuery(["note"], async (reader, noteId: string) => {
        const [note] = await selectEntitiesById(reader, "note", [noteId]);
        return note ?? null;
      }),
    ),
  }),
});
