export const unlockCodesRoutes = [];
