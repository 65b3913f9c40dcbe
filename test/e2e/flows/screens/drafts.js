export async function visitDrafts ({ user, inspectScreen }) {
}
