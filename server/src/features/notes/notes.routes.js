export const notesRoutes = [];
