import type { Translation } from '../../translation.types';
import type en from '../en/videoTest';

export default {
  entry: '영상으로 측정',
  about: '미리 촬영한 테스트',
  set: '{{n}}세트',
  picture: '선수의 골격이 표시된 영상 장면',
  pick: {
    choose: '영상 선택',
    opening: '영상을 여는 중',
    clips: '테스트 전체 영상 1개, 또는 세트마다 1개',
    clip: '세트 영상 1개',
    formats: 'MP4, MOV, WebM. 최대 {{minutes}}분이에요.',
    framing: '옆에서, 머리부터 발까지 촬영',
    framingDetail: '카메라를 골반 높이에 수평으로 고정하면 가장 많은 수치를 얻어요.',
    private: '영상은 이 기기에만 있어요',
    privateDetail: '결과만 저장할 수 있어요.',
  },
  setUp: {
    title: '이 선수가 맞나요?',
    subtitle: '골격이 다른 사람에게 표시되면 선수를 탭하세요.',
    another: '다른 장면',
    speed: '슬로 모션 영상인가요?',
    speedHint: '슬로 모션이면 모든 발차기가 느리게 측정돼요. 처음부터 끝까지 같은 배속이어야 해요.',
    normal: '아니요',
    analyse: '분석',
  },
  reading: {
    progress: '분석 진행률',
    title: '발차기 추적 중',
    subtitle: '여러 세트를 동시에 읽고 휴식은 건너뛰어요.',
  },
  starts: {
    title: '시작 지점 확인',
    subtitle: '첫 발차기로 찾은 지점이에요. 바꾸려면 신호에 맞춰 영상을 멈추고 ‘여기서 시작’을 탭하세요.',
    here: '여기서 시작',
    at: '{{time}}부터',
    overlap: '앞 세트가 끝나기 전에 시작해요. 둘 중 하나를 옮기세요.',
    cutShort: '영상이 이 세트보다 {{seconds}}초 먼저 끝나서 횟수가 적게 나올 수 있어요.',
    oddRest:
      '이 세트 전 휴식이 {{rest}}초가 아니라 {{seconds}}초여서 다른 테스트와 비교하기 어려울 수 있어요.',
    result: '결과 보기',
  },
  problem: {
    count: '테스트 전체 영상 1개를 고르거나, 세트별 영상 {{sets}}개를 한 번에 고르세요.',
    countOne: '영상을 1개만 고르세요.',
    notVideo: '{{name}} 파일은 여기서 읽을 수 있는 영상이 아니에요. MP4, MOV, WebM 파일을 고르세요.',
    codec:
      '이 브라우저는 {{name}} 파일을 재생하지 못해요. 다른 브라우저를 쓰거나 H.264로 저장하세요. iPhone에서는 ‘높은 호환성’이에요.',
    tooLong: '{{name}} 파일이 {{minutes}}분을 넘어요. 테스트 부분만 잘라서 다시 고르세요.',
    tooShort:
      '{{name}} 파일이 너무 짧아요. 테스트는 보통 속도로 {{seconds}}초씩 {{sets}}세트예요. 세트마다 영상이 있다면 한 번에 모두 고르세요.',
    tooShortOne: '{{name}} 파일이 너무 짧아요. 세트는 보통 속도로 {{seconds}}초예요.',
    nobody: '{{name}} 파일에서 사람을 찾지 못했어요. 선수가 머리부터 발까지 보여야 해요.',
    noKicks: '발차기를 찾지 못했어요. 골격이 선수에게 표시되는지, 발이 화면 안에 있는지 확인하세요.',
    damaged:
      '{{name}} 파일을 끝까지 읽지 못했어요. 손상되었거나 일부만 복사되었을 수 있어요. 다시 복사하세요.',
    modelFailed: '발차기 추적을 불러오지 못했어요. 페이지를 새로 고치고 다시 시도하세요.',
  },
} satisfies Translation<typeof en>;
