export async function visitForms ({ user, inspectScreen }) {
}
