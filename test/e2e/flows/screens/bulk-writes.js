export async function visitBulkWrites ({ user, inspectScreen }) {
}
