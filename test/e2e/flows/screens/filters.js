export async function visitFilters ({ user, inspectScreen }) {
}
