import type { Translation } from '../../translation.types';
import type en from '../en/run';

export default {
  pace: '페이스',
  average: '평균 {{pace}}',
  route: '지금까지 달린 경로',
  noRoute: '움직이면 경로가 나타나요.',
  splits: '구간 기록',
  noSplits: '1 {{unit}} 지점에서 첫 기록이 나와요.',
  keepOpen: '이 페이지를 열어 두세요. 화면이 잠기면 브라우저가 GPS를 멈춰요.',
  gps: {
    good: 'GPS 준비됨',
    searching: 'GPS 찾는 중. 트인 곳으로 나가세요.',
    lost: 'GPS 끊김. 시간은 계속 흘러요.',
  },
  treadmill: {
    speed: '속도',
    otherSpeed: '트레드밀 속도 입력',
    slower: '느리게',
    faster: '빠르게',
    hint: '트레드밀 속도가 바뀔 때마다 맞춰 주거나, 끝나고 거리만 입력하세요.',
    typedHint: '트레드밀 화면에 나온 거리예요. 속도로 계산한 거리 대신 쓰여요.',
    other: '기타',
  },
  location: {
    denied:
      '야외 달리기의 거리와 페이스를 재려면 위치 정보가 필요한데, 접근이 거부됐어요. 설정에서 허용하세요. 경로는 이 기기에만 남아요.',
    deniedInBrowser:
      '야외 달리기의 거리와 페이스를 재려면 위치 정보가 필요한데, 접근이 거부됐어요. 주소창 옆 아이콘에서 이 사이트의 위치 접근을 허용하세요.',
    approximate: '대략적인 위치만 허용되어 있어 달리기를 잴 수 없어요. 설정에서 정확한 위치를 켜세요.',
    servicesOff: '이 기기의 위치 서비스가 꺼져 있어요. 야외 달리기를 기록하려면 켜 주세요.',
    unsupported: '이 기기에서는 위치 정보를 받을 수 없어요. 트레드밀 달리기를 쓰거나, 달린 뒤에 기록하세요.',
  },
  distance: '거리',
  moving: '이동 시간 {{time}}',
  mayLock: '화면을 잠가도 돼요. 종료할 때까지 기록이 계속돼요.',
  pause: '일시정지',
  resume: '달리기 계속',
  paused: '일시정지 중이에요. 거리가 더해지지 않아요.',
  typedHint: 'GPS 측정 거리는 {{distance}}예요. 더 정확한 거리를 알 때만 입력하세요.',
  note: {
    lost: '{{time}} 동안 GPS 신호가 없었어요.',
    straightLine: '그 구간은 직선 거리까지만 계산돼요.',
    ride: '{{time}} 동안은 달리기라고 보기엔 너무 빨라서 거리에 넣지 않았어요.',
    typeLater: '끝낼 때 거리를 직접 입력할 수 있어요.',
    paceOfRest: '페이스는 나머지 구간 기준이에요.',
    corrected: '거리는 직접 입력한 값이거나 워치가 잰 값이에요.',
  },
  report: {
    movingTime: '이동 시간',
    splitsKey: '≈는 일부가 측정되지 않은 구간이에요.',
    routeKey: '점선은 신호 끊김, 일시정지 또는 차량 이동이에요.',
    route: '경로',
  },
  start: {
    waiting: {
      title: 'GPS 찾는 중',
      message: '하늘이 트인 곳에 서 주세요. 보통 몇 초면 돼요.',
      action: 'GPS 없이 시작',
    },
    ready: {
      title: 'GPS 준비 완료',
      message: '첫걸음부터 기록돼요.',
      action: '달리기 시작',
    },
  },
  notice: {
    title: '야외 달리기',
    text: 'GPS로 달리기를 측정하고 있어요.',
  },
  spoken: {
    metric: '{{n}}킬로미터.',
    imperial: '{{n}}마일.',
    minutes_other: '{{count}}분',
    seconds_other: '{{count}}초',
  },
} satisfies Translation<typeof en>;
