import type { Translation } from '../../translation.types';
import type en from '../en/data';

export default {
  title: '내 데이터',
  subtitle: '계정도 서버도 없이 모든 데이터가 이 기기에만 있어요. 기기를 잃어버리면 백업만 남아요.',
  kind: {
    sessions: '훈련',
    tests: '저장한 테스트',
    athletes: '클럽 선수',
    checkIns: '아침 체크인',
    healthDays: '건강 데이터 일수',
    importedWorkouts: '다른 앱의 운동',
  },
  stored: {
    title: '이 기기에 저장된 내용',
    about: '프로필, 심박수 기록, 경로를 포함해 모두 {{size}} MB예요. 영상은 저장하지 않아요.',
    evictable: '공간이 부족하면 브라우저가 데이터를 지울 수 있어요. 자주 백업하세요.',
  },
  backup: {
    title: '백업',
    never: '아직 백업이 없어요',
    last: '마지막 백업: {{day}}',
    about: '모든 훈련 기록을 파일 하나에 담아요. 보관할 곳은 직접 고르세요.',
    exposed_other: '백업하지 않은 훈련과 테스트가 {{count}}개 있어요.',
    start: '지금 백업하기',
    working: '백업 만드는 중',
    failed: '백업하지 못했어요',
    ask: {
      title: '파일을 저장했나요?',
      message:
        '{{name}} 파일을 이 기기가 아닌 곳에 보관하세요. 암호화되지 않아서 파일을 가진 사람은 건강 데이터, 경로, 선수 정보를 볼 수 있어요.',
      yes: '네, 저장했어요',
      no: '아직이요',
    },
  },
  reminder: { open: '백업하기', later: '나중에' },
  restore: {
    title: '백업에서 복원',
    subtitle: '이 기기에 없는 기록만 추가해요. 이미 있는 기록은 바뀌지 않고, 프리미엄은 옮겨지지 않아요.',
    find: {
      title: '백업 파일을 찾으세요',
      message: '파일 이름은 “taekwondo-backup”으로 시작해요. 복원하기 전에 내용을 먼저 보여 드려요.',
    },
    choose: '파일 선택',
    chooseAnother: '다른 파일 선택',
    checking: '파일 확인 중',
    madeOn: '{{day}} 백업',
    span: '훈련 기간: {{from}} ~ {{to}}',
    start: '이 백업 복원하기',
    working: '복원 중',
    failed: '아무것도 복원하지 않았어요',
    done: '백업을 복원했어요',
    allHere: '파일의 모든 기록이 이제 이 기기에 있어요.',
    nothingNew: '파일의 모든 기록이 이미 있어서 바뀐 것이 없어요.',
    added: '추가된 기록',
  },
  refusal: {
    tooLarge: '파일이 {{limit}} MB 제한을 넘어요. 백업 파일이 맞는지 확인하세요.',
    empty: '파일이 비어 있어요. 백업을 다시 복사하거나 내려받으세요.',
    notBackup: '이 앱의 백업이 아니에요. UTF-8 텍스트로 저장된 “taekwondo-backup” 파일을 선택하세요.',
    cutOff: '파일이 중간에 끊겼어요. 백업을 다시 복사하거나 내려받으세요.',
    brokenText: '파일이 수정되거나 손상되어 올바른 JSON이 아니에요. 원본을 사용하세요.',
    newer: '더 새로운 버전에서 만든 백업이에요. 앱을 업데이트한 뒤 다시 시도하세요.',
    badRecord: '{{place}} 항목이 없거나 중복되었거나 올바르지 않아요. 백업 원본을 사용하세요.',
  },
  failure: {
    diskFull: '기기에 공간이 없어요. 공간을 확보한 뒤 다시 시도하세요.',
    other: '기기에 여유 공간이 있는지 확인한 뒤 다시 시도하세요. ({{cause}})',
  },
  csv: {
    title: '스프레드시트',
    sessions: { title: '훈련 내보내기', detail: '운동 강도, 훈련 부하, 심박 구간, 메모 CSV' },
    days: { title: '일별 지표 내보내기', detail: '회복, 수면, HRV, 훈련 부하 CSV' },
    tests: { title: '테스트 내보내기', detail: '나와 클럽 선수의 세트별 기록 CSV' },
    failed: '내보내지 못했어요',
  },
  deleteAll: {
    start: '모든 데이터 삭제',
    title: '모든 데이터를 삭제할까요?',
    message:
      '프로필, 훈련, 테스트, 선수, 설정이 이 기기에서 영구히 지워져요. 이미 공유한 파일과 건강 앱의 운동 기록은 그대로 남아요.',
    confirm: '모두 삭제',
    failed: '일부를 삭제하지 못했어요',
  },
  fault: {
    damaged: {
      title: '데이터를 읽을 수 없어요',
      message: '이 기기의 데이터베이스가 손상되었어요. 최근 백업을 복원해서 계속하세요.',
    },
    newer: {
      title: '앱이 최신 버전이 아니에요',
      message: '더 새로운 버전에서 저장한 데이터예요. 앱을 업데이트해서 열거나 이 버전의 백업을 복원하세요.',
    },
    otherTab: {
      title: '다른 탭에서 열려 있어요',
      message: '데이터는 한 번에 한 탭에서만 열 수 있어요. 다른 탭을 닫으면 이 탭에서 이어져요.',
    },
    unavailable: {
      title: '저장 공간을 사용할 수 없어요',
      message:
        '바뀐 것은 없어요. 기기에 여유 공간이 있는지 확인하세요. 브라우저에서는 시크릿 창이 아닌 일반 창을 사용하세요.',
    },
    kept: '이전 데이터베이스는 덮어쓰지 않아요. 모든 데이터 삭제를 선택할 때까지 이 기기에 남아 있어요.',
    startEmpty: {
      start: '데이터 없이 시작',
      title: '데이터 없이 시작할까요?',
      message:
        '앱이 빈 상태로 열리고 이전 데이터베이스는 더 이상 쓰지 않아요. 백업은 나중에도 복원할 수 있어요.',
      confirm: '새로 시작',
    },
  },
  demo: { label: '데모: 예시 선수, 가상 센서', reset: '초기화' },
} satisfies Translation<typeof en>;
