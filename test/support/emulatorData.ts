async function sendDeleteRequest(url) {
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

export function clearFirestore(projectId) {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  return sendDeleteRequest(
    `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
  );
}

export function clearAuthAccounts(projectId) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  return sendDeleteRequest(`http://${host}/emulator/v1/projects/${projectId}/accounts`);
}
