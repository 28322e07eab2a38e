export async function davRoutes() {}
