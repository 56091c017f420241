export default async function dropContractDatabase() {
  await globalThis.contractDatabase.drop();
}
