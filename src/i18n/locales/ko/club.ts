import type { Translation } from '../../translation.types';
import type en from '../en/club';
import roster from './clubRoster';
import squad from './clubSquad';
import testFile from './clubTestFile';

export default {
  ...roster,
  ...squad,
  ...testFile,
  athletes_other: '선수 {{count}}명',
  search: '이름 검색',
  nobody: '검색이나 필터에 맞는 선수가 없어요.',
  import: '가져오기',
  eyebrow: '내 선수',
  add: '선수 추가',
  new: '새 선수',
  edit: '선수 수정',
  alias: '이름 또는 별칭',
  aliasHint: '선수의 PDF에 표시돼요. 어린이는 이니셜만 써도 돼요.',
  startTest: '테스트 시작',
  tests: '테스트',
  untested: '아직 테스트 없음',
  firstTest: '추적이 잘된 첫 테스트가 이 선수의 기준이 돼요.',
  empty: {
    title: '아직 선수가 없어요',
    message: '선수마다 테스트, 기준, PDF가 따로 있어요. 내 훈련에는 영향을 주지 않아요.',
  },
  delete: {
    label: '선수 삭제',
    title: '{{alias}} 선수를 삭제할까요?',
    message: '이 선수의 테스트도 모두 삭제돼요. 되돌릴 수 없어요.',
  },
} satisfies Translation<typeof en>;
