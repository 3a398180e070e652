/** Returns the mail that a test server has sent to `email`, once its background tasks are done. */
export async function listSentMail(server, email) {
  await server.dependencies.backgroundTasks.waitUntilIdle();
  return server.sentMail.filter((mail) => [mail.to].flat().includes(email));
}

/** Returns the invite code or reset code in a mail. */
export function extractCode(mail) {
  return /code: ([A-Z0-9]{8})\b/.exec(mail.text)[1];
}
