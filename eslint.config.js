import globals from 'globals'
import reactHooks from 'eslint-plugin-react-hooks'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

const HERMES_MESSAGE = 'Hermes does not implement this API, although tests on V8 pass.'
const ITERATOR_HELPER_NAMES = 'map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray'
const ITERATOR_HELPER_SELECTOR = `CallExpression[callee.property.name=/^(${ITERATOR_HELPER_NAMES})$/]` +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])'
const SPACING_NAME = '/^(margin|padding|gap|rowGap|columnGap)/'
const SPACING_LITERAL_SELECTOR = `:matches(Property[key.name=${SPACING_NAME}], ` +
  `JSXAttribute[name.name=${SPACING_NAME}] > JSXExpressionContainer) > Literal[value>0]`

export default [
  ...neostandard({ ignores: [...resolveIgnoresFromGitignore(), 'android/', 'ios/'] }),
  { rules: { '@stylistic/max-len': ['error', 120] } },
  {
    files: ['index.js', '{src,dev,test/components}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      globals: { __DEV__: 'readonly', requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' }
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  {
    files: ['index.js', '{src,common}/**/*.{js,jsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE }
      ],
      'no-restricted-globals': [
        'error',
        { name: 'FinalizationRegistry', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE }
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: SPACING_LITERAL_SELECTOR, message: 'Use a value of `spacing` from styles/metrics.js.' }
      ]
    }
  },
  {
    files: ['dev/{services,preview}/**/*.{js,jsx}', '{test/e2e,bench/screens}/**/*.js'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: ['test/components/**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals.jest }
  }
]
