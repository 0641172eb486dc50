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
    competitions: '대회',
  },
  stored: {
    title: '이 기기에 저장된 내용',
    about: '프로필, 심박수 기록, 경로를 포함해 모두 {{size}} MB예요. 영상은 저장하지 않아요.',
    none: '아직 프로필만 있어요.',
  },
  backup: {
    title: '백업',
    never: '아직 백업이 없어요',
    last: '마지막 백업: {{day}}',
    about: '모든 훈련 기록을 파일 하나에 담아요. 보관할 곳은 직접 고르세요.',
    exposed_other: '새로 만들거나 바꾼 기록 {{count}}개가 백업되지 않았어요.',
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
    partial: '이 기기에서 손상되어 백업에 온전히 담기지 않은 기록',
  },
  reminder: { open: '백업하기', later: '나중에' },
  restore: {
    title: '백업에서 복원',
    subtitle: '아무것도 지우지 않고, 프리미엄은 옮겨지지 않아요.',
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
    added: '추가된 기록',
    cutOff: '파일이 중간에 끊겨 뒷부분이 없어요. 가능하면 다시 복사하거나 내려받으세요.',
    damaged: '파일에서 손상되었거나 불가능한 값이 있는 기록',
    whose: {
      question: '누구의 백업인가요?',
      mine: '내 백업',
      other: '다른 사람의 백업',
      seems: {
        mine: '다른 곳에 설치한 앱의 백업이고, 프로필이 내 것과 비슷해요: {{profile}}.',
        other: '프로필이 내 것과 달라요: {{profile}}.',
      },
    },
    comes: '추가되는 기록',
    nothingComes: '이 기기에 새로 들어오는 기록이 없어요.',
    differs_other: '서로 다른 기록 {{count}}개',
    newerIn: {
      file: '{{record}}: 파일이 더 최신',
      device: '{{record}}: 이 기기가 더 최신',
      all: '전체 중 파일이 더 최신: {{file}}개, 이 기기가 더 최신: {{device}}개.',
    },
    prefer: { newer: '더 최신 기록 유지', device: '이 기기의 기록', file: '파일의 기록' },
    stays: '그대로 남는 기록',
    same_other: '기록 {{count}}개는 양쪽이 같아요.',
    nothingRemoved: '이 기기에만 있는 기록은 그대로 남아요.',
    newBaseline: '이 백업을 복원하면 {{day}} 테스트({{kicks}})가 기준이 돼요.',
    profile: {
      comes: '내 프로필: {{inFile}}.',
      none: '프로필을 읽을 수 없어요. 복원한 뒤에 다시 입력하게 돼요.',
      take: '파일의 프로필 사용',
      both: '파일: {{inFile}}\n이 기기: {{onDevice}}',
      taken: '파일의 프로필을 사용해요.',
      kept: '프로필은 그대로예요.',
    },
    replaced_other: '기록 {{count}}개를 파일의 것으로 바꿨어요.',
    kept_other: '서로 다른 기록 {{count}}개는 이 기기의 것을 남겼어요.',
    undo: '복원 취소',
    undone: '복원을 취소했어요. 모두 이전 상태예요.',
    undoFailed: '복원을 취소하지 못했어요',
    club: {
      only_other:
        '이 사람의 테스트 {{count}}개를 클럽에 넣을 수 있어요. 다른 기록은 가져오지 않고, 내 기록이 되지도 않아요.',
      noTests: '다른 사람의 백업에서는 테스트만 가져올 수 있는데, 이 백업에는 없어요.',
      which: '어느 선수인가요?',
      new: '새 선수',
      name: '이름 또는 별명',
      start: '테스트를 클럽에 추가',
      done: '테스트를 클럽에 넣었어요',
    },
  },
  refusal: {
    tooLarge: '백업은 최대 {{gigabytes}} GB까지예요.',
    empty: '파일이 비어 있어요. 백업을 다시 복사하거나 내려받으세요.',
    notBackup: '이 앱의 백업이 아니에요. UTF-8 텍스트로 저장된 “taekwondo-backup” 파일을 선택하세요.',
    cutOff: '파일이 중간에 끊겼어요. 백업을 다시 복사하거나 내려받으세요.',
    brokenText: '파일이 너무 많이 수정되거나 손상되어 기록을 찾을 수 없어요. 원본을 사용하세요.',
    newer: '더 새로운 버전에서 만든 백업이에요. 앱을 업데이트한 뒤 다시 시도하세요.',
    pastLimit:
      '파일의 기록 하나가 {{megabytes}} MB를 넘거나, 항목이 너무 많거나, {{levels}}단계보다 깊어요. 앱은 이런 기록을 만들지 않으니 원본을 사용하세요.',
    noProfile: '파일에 프로필이 없어 온전한 백업이 아니에요. 원본을 사용하세요.',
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
    premium: '이 기기의 프리미엄도 끝나요.',
  },
  fault: {
    damaged: {
      title: '데이터를 읽을 수 없어요',
      message:
        '이 기기의 데이터베이스가 손상되었어요. 읽을 수 있는 기록을 모두 새 데이터베이스로 옮기고, 손실된 것을 알려 드릴 수 있어요.',
    },
    newer: {
      title: '앱이 최신 버전이 아니에요',
      message:
        '더 새로운 버전에서 저장한 데이터예요. 앱을 업데이트하거나, 데이터 없이 시작한 뒤 이 버전의 백업을 복원하세요.',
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
    unsupported: {
      title: '이 브라우저에서는 앱을 실행할 수 없어요',
      message: '없는 기능: {{lacking}}. 최신 Chrome, Edge, Firefox, Safari에서 https 주소로 여세요.',
    },
    rescue: '읽을 수 있는 기록 살리기',
    rescued: {
      all: '손실된 기록이 없어요',
      some: '읽을 수 있는 기록은 모두 살렸어요',
      next: '백업이 있다면 이어서 복원해 나머지를 되찾으세요.',
      lost: '읽지 못한 기록',
    },
  },
  demo: { label: '데모: 예시 선수, 가상 센서', reset: '초기화' },
  record: {
    profile: '프로필',
    athletes: '선수',
    sessions: '훈련',
    tests: '테스트',
    baselines: '기준 테스트 선택',
    checkIns: '아침 체크인',
    healthDays: '건강 데이터',
    importedWorkouts: '다른 앱의 운동',
    competitions: '대회',
  },
  loss: {
    record: '{{record}}: 손실됨',
    details: '{{record}}: 심박수, 경로, 세트, 발차기 중 일부만 빠졌어요',
    several: '{{record}}: 몇 개가 손실됐는지 알 수 없어요',
    showAll: '{{n}}개 모두 보기',
  },
  evictable: {
    notInstalled:
      '브라우저가 훈련 기록을 지울 수 있어요. Safari는 일주일 동안 방문하지 않으면 지워요. 백업하고 앱을 설치하세요.',
    install: '앱 설치',
    how: '브라우저의 공유 또는 기본 메뉴에서 홈 화면에 추가나 설치를 선택하세요. iPhone과 iPad에서는 설치한 앱에서 백업을 복원하세요.',
    installed: '공간이 부족하면 브라우저가 데이터를 지울 수 있어요. 자주 백업하세요.',
  },
} satisfies Translation<typeof en>;
