/** A page always comes with the server's newest scripts. */
export const updateApp = async () => location.reload();
