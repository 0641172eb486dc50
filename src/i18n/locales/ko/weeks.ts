import type { Translation } from '../../translation.types';
import type en from '../en/weeks';

export default {
  title: '최근 12주',
  chartHint: '조절하면 주를 옮겨요.',
  kind: { run: '달리기', test: '테스트', imported: '다른 앱' },
  mark: { test: '테스트한 날', competition: '대회', unwell: '아프거나 다침' },
  unwellDays_other: '{{count}}일 아픔',
  competitions: '대회',
  invite: '대회를 추가하면 남은 날짜와 테이퍼링 계획을 볼 수 있어요.',
  open: '{{name}} 당일의 예상 컨디션',
  add: '대회 추가',
  showPast: '지난 대회 보기',
  name: '이름',
  remove: '이 대회를 삭제할까요?',
  today: '오늘',
  tomorrow: '내일',
  inDays: 'D-{{count}}',
  projection: '예측',
  present: '지금 부하 유지',
  presentLoad: '최근처럼 주 {{load}}',
  taper: '테이퍼링',
  taperLoad: '{{from}}부터 주 {{load}}',
  soFar: '지금까지의 컨디션',
  chart: '지금까지의 컨디션과 대회까지의 예측',
  method:
    '부하를 고르게 나눴을 때 그날 아침의 컨디션이에요. 수면이나 질병은 예측하지 못해요. 색칠된 구간이 ‘가뿐함’이에요.',
  notFresh: '‘가뿐함’까지 가려면 훈련을 거의 쉬어야 해서 부하를 절반으로 줄인 계획이에요.',
  noTaper: '테이퍼링 없이도 가뿐한 상태로 대회를 맞아요.',
  tooEarly: '일주일 동안 훈련을 기록하면 이날의 컨디션을 예측해요.',
} satisfies Translation<typeof en>;
