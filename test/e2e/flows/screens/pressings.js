export async function visitPressings ({ user, inspectScreen }) {
}
