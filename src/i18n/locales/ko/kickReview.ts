import type { Translation } from '../../translation.types';
import type en from '../en/kickReview';

export default {
  review: {
    open: '발차기 하나씩 보기',
    hint: '발차기를 누르면 다시 보고 고칠 수 있어요.',
    kick: '발차기 {{n}}/{{of}}',
    previous: '이전 발차기',
    next: '다음 발차기',
    again: '다시 재생',
    picture: '발의 궤적과 골반 선이 표시된 느린 발차기',
    hip: '골반 높이',
    noReplay: '이 발차기는 저장된 동작이 없어요.',
    unseen: '카메라가 보지 못한 발차기예요.',
    camera: { counted: '카메라: 인정 · {{leg}}', tooLow: '카메라: 높이 미달 · {{leg}}' },
    ruling: '이 발차기를 인정할까요?',
    counts: '인정',
    doesNotCount: '인정 안 함',
    remove: '삭제',
    leg: '발',
    add: '다음에 빠진 발차기 추가',
    added: '추가함',
    rejected: '제외함',
    totals: '합계 {{total}} · 카메라 {{camera}}',
    apply: '수정 내용 적용',
  },
  move: {
    title: '다른 선수에게 옮기기',
    message: '속도, 높이, 파워를 그 사람의 신체에 맞게 다시 계산해요.',
    owner: '내 테스트',
    action: '테스트 옮기기',
    moved: '테스트를 옮겼어요',
  },
  hand: {
    title: '결과 직접 입력',
    about: '예전 기록이나 카메라 없이 한 테스트용이에요.',
    subtitle: '세트별 발차기 수를 입력하세요. 직접 센 기록으로 표시돼요.',
  },
} satisfies Translation<typeof en>;
