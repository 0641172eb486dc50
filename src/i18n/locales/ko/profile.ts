import type { Translation } from '../../translation.types';
import type en from '../en/profile';

export default {
  title: '프로필',
  editHint: '변경 내용은 지금부터 적용돼요. 저장한 훈련과 테스트의 수치는 그대로예요.',
  sex: '성별',
  birthYear: '출생 연도',
  weight: '체중',
  height: '키',
  inches: '인치',
  legLength: '다리 길이',
  legHint: '맨발로 서서 고관절부터 바닥까지 재요. 발차기 속도와 높이가 더 정확해져요.',
  legImplausible: '이 키라면 다리 길이는 {{min}}~{{max}} {{unit}}여야 해요. 고관절부터 바닥까지 재 주세요.',
  hrMax: '최대 심박수',
  hrMaxHint: '비워 두면 나이로 추정해요.',
  hrRest: '안정 시 심박수',
  hrRestHint: '일어난 직후의 값이에요. 비워 두면 아침 측정값으로 계산해요.',
  language: '언어',
  languageHint: '화면, 음성 안내, 위젯, PDF 보고서에 적용돼요.',
  languageAndUnits: '언어 및 단위',
  units: {
    title: '단위',
    metric: '미터법 (kg, cm, km)',
    imperial: '야드파운드법 (lb, ft, mi)',
    hint: '모든 입력란, 화면, PDF에 적용돼요. 스프레드시트는 항상 미터법이에요.',
  },
  step: '{{steps}}단계 중 {{step}}단계',
  welcome: {
    title: '강한 훈련은 준비된 날에',
    start: '시작하기',
    restore: '백업 복원',
    readiness: { title: '오늘에 맞는 훈련', detail: '훈련을 기록하고 회복과 부하를 한눈에 확인해요.' },
    test: { title: '발차기 측정', detail: '카메라가 3×45 테스트의 횟수와 시간을 재요. 센서는 필요 없어요.' },
    privacy: { title: '계정 없이', detail: '모든 데이터는 이 기기에만 있어요. 영상은 저장하지 않아요.' },
  },
  body: { title: '내 정보', subtitle: '훈련 부하, 칼로리, 발차기 파워를 계산하는 데 써요.' },
  heartRate: { title: '내 심박수', subtitle: '심박 구간을 정하는 값이에요. 모르면 비워 두세요.' },
  health: {
    title: '건강 데이터',
    subtitle: '수면, HRV, 안정 시 심박수가 있으면 회복 점수가 더 정확해져요.',
    detail:
      '수면, HRV, 안정 시 심박수, VO₂ max, 다른 앱의 운동을 읽고 내 훈련을 건강 앱에 기록해요. 연결하지 않아도 훈련과 테스트는 할 수 있어요.',
    unavailable: '이 기기에는 건강 앱이 없어요. 오늘 화면의 10초 아침 체크인으로 대신할 수 있어요.',
    connect: '건강 데이터 연결',
    skip: '연결 없이 계속',
  },
} satisfies Translation<typeof en>;
