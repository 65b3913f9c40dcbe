export function * watchPressings () {}
