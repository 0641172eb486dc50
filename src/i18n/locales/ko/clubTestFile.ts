import type { Translation } from '../../translation.types';
import type en from '../en/clubTestFile';

export default {
  share: {
    action: '코치에게 보내기',
    send: '파일 공유',
    holds: '이 테스트만 담겨요',
    holdsDetail:
      '발차기와 심박, 측정에 쓴 성별, 출생 연도, 몸무게, 키, 다리 길이예요. 코치는 클럽의 가져오기에서 열어요.',
    stays: '나머지는 이 기기에 남아요',
    staysDetail: '이름, 메모, 다른 테스트, 훈련, 건강 데이터는 담기지 않아요.',
  },
  receive: {
    title: '받은 테스트 열기',
    detail: '선수의 휴대폰에서 받은 파일',
    intro: '선수가 저장된 테스트에서 “코치에게 보내기”를 눌러요. 받은 파일을 저장한 뒤 여기서 선택하세요.',
    choose: '파일 선택',
    which: '어느 선수인가요?',
    add: '테스트 추가',
    added: '{{alias}} 선수의 테스트에 추가했어요',
    mismatch: '{{alias}} 선수는 성별이나 출생 연도가 테스트와 달라요.',
    held: '{{alias}} 선수의 테스트에 있고, 한 번만 집계돼요.',
    own: '내 테스트라서 그대로 둬요.',
    notAdded: '추가하지 않음',
    refused: {
      notTest: '공유된 테스트가 아니에요. “코치에게 보내기”로 만든 파일을 요청하세요.',
      damaged: '파일이 손상됐거나 수정됐어요. 다시 받아 주세요.',
      newer: '더 새로운 버전에서 만든 파일이에요. 앱을 업데이트하세요.',
      future: '테스트 날짜가 미래예요. 두 기기의 날짜를 확인하세요.',
    },
  },
} satisfies Translation<typeof en>;
