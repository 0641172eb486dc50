import roster from './clubRoster';
import squad from './clubSquad';
import testFile from './clubTestFile';

export default {
  ...roster,
  ...squad,
  ...testFile,
  athletes_one: '{{count}} athlete',
  athletes_other: '{{count}} athletes',
  search: 'Search by name',
  nobody: 'Nobody fits this search or filter.',
  import: 'Import',
  eyebrow: 'Your athletes',
  add: 'Add athlete',
  new: 'New athlete',
  edit: 'Edit athlete',
  alias: 'Name or alias',
  aliasHint: 'It is printed on their PDF. For a child, initials are enough.',
  startTest: 'Start test',
  tests: 'Tests',
  untested: 'No test yet',
  firstTest: 'The first well-tracked test becomes this athlete’s baseline.',
  empty: {
    title: 'No athletes yet',
    message: 'Each athlete has their own tests, baseline and PDF. None of it touches your own training.',
  },
  delete: {
    label: 'Delete athlete',
    title: 'Delete {{alias}}?',
    message: 'All of their tests are deleted too. This cannot be undone.',
  },
} as const;
