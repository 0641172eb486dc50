import type { Translation } from '../../translation.types';
import type en from '../en/data';

export default {
  title: 'Dữ liệu của bạn',
  subtitle:
    'Không tài khoản, không máy chủ: mọi thứ chỉ nằm trên thiết bị này. Nếu mất thiết bị, bạn chỉ còn bản sao lưu.',
  kind: {
    sessions: 'Buổi tập',
    tests: 'Bài kiểm tra đã lưu',
    athletes: 'Vận động viên CLB',
    checkIns: 'Ghi nhận buổi sáng',
    healthDays: 'Ngày có dữ liệu sức khỏe',
    importedWorkouts: 'Buổi tập từ ứng dụng khác',
    competitions: 'Giải đấu',
  },
  stored: {
    title: 'Trên thiết bị này',
    about: 'Tổng cộng {{size}} MB, gồm hồ sơ, dữ liệu nhịp tim và lộ trình. Video không bao giờ được lưu.',
    none: 'Hiện chỉ có hồ sơ của bạn.',
  },
  backup: {
    title: 'Sao lưu',
    never: 'Chưa có bản sao lưu',
    last: 'Sao lưu lần cuối: {{day}}',
    about: 'Một tệp chứa toàn bộ quá trình tập luyện. Bạn chọn nơi cất giữ.',
    exposed_other: 'Có {{count}} mục mới hoặc đã sửa chưa được sao lưu.',
    start: 'Sao lưu ngay',
    working: 'Đang tạo bản sao lưu',
    failed: 'Chưa tạo được bản sao lưu',
    ask: {
      title: 'Bạn đã lưu tệp chưa?',
      message:
        'Hãy cất {{name}} ở nơi khác ngoài thiết bị này. Tệp không được mã hóa: ai có tệp đều đọc được dữ liệu sức khỏe, lộ trình và vận động viên của bạn.',
      yes: 'Rồi, đã lưu',
      no: 'Chưa',
    },
    partial: 'Bị hỏng trên thiết bị nên không trọn vẹn trong bản sao lưu',
  },
  reminder: { open: 'Sao lưu', later: 'Để sau' },
  restore: {
    title: 'Khôi phục từ bản sao lưu',
    subtitle: 'Không có gì bị xóa, và Premium không được chuyển theo.',
    find: {
      title: 'Tìm tệp sao lưu của bạn',
      message: 'Tên tệp bắt đầu bằng “taekwondo-backup”. Bạn sẽ xem nội dung trước khi khôi phục.',
    },
    choose: 'Chọn tệp',
    chooseAnother: 'Chọn tệp khác',
    checking: 'Đang kiểm tra tệp',
    madeOn: 'Bản sao lưu {{day}}',
    span: 'Tập luyện từ {{from}} đến {{to}}.',
    start: 'Khôi phục bản này',
    working: 'Đang khôi phục',
    failed: 'Chưa khôi phục gì cả',
    done: 'Đã khôi phục bản sao lưu',
    added: 'Đã thêm',
    cutOff: 'Tệp bị cắt giữa chừng nên thiếu phần sau. Nếu được, hãy sao chép hoặc tải lại.',
    damaged: 'Bị hỏng hoặc có giá trị vô lý trong tệp',
    whose: {
      question: 'Bản sao lưu này của ai?',
      mine: 'Của tôi',
      other: 'Của người khác',
      seems: {
        mine: 'Tệp đến từ một lần cài khác, với hồ sơ giống bạn: {{profile}}.',
        other: 'Hồ sơ trong tệp không giống bạn: {{profile}}.',
      },
    },
    comes: 'Sẽ được thêm',
    nothingComes: 'Không có mục nào mới với thiết bị này.',
    differs_other: '{{count}} mục khác nhau',
    newerIn: {
      file: '{{record}}: bản trong tệp mới hơn',
      device: '{{record}}: bản trên thiết bị mới hơn',
      all: 'Tổng cộng, mới hơn trong tệp: {{file}}. Trên thiết bị: {{device}}.',
    },
    prefer: { newer: 'Giữ bản mới hơn', device: 'Bản trên thiết bị', file: 'Bản trong tệp' },
    stays: 'Giữ nguyên',
    same_other: '{{count}} mục giống nhau ở cả hai nơi.',
    nothingRemoved: 'Những gì chỉ có trên thiết bị này vẫn được giữ.',
    newBaseline: 'Với bản sao lưu này, mốc chuẩn của bạn là bài kiểm tra ngày {{day}}: {{kicks}}.',
    profile: {
      comes: 'Hồ sơ của bạn: {{inFile}}.',
      none: 'Không đọc được hồ sơ. Bạn sẽ nhập lại sau.',
      take: 'Dùng hồ sơ trong tệp',
      both: 'Tệp: {{inFile}}\nỞ đây: {{onDevice}}',
      taken: 'Hồ sơ của bạn được lấy từ tệp.',
      kept: 'Hồ sơ của bạn không thay đổi.',
    },
    replaced_other: '{{count}} mục đã được thay bằng bản trong tệp.',
    kept_other: '{{count}} mục khác nhau, và bản trên thiết bị được giữ lại.',
    undo: 'Hoàn tác khôi phục',
    undone: 'Đã hoàn tác. Mọi thứ trở lại như trước.',
    undoFailed: 'Chưa hoàn tác được',
    club: {
      only_other:
        'Có thể đưa {{count}} bài kiểm tra của họ vào CLB. Không lấy gì khác, và không có gì thành của bạn.',
      noTests: 'Chỉ có thể lấy bài kiểm tra từ bản sao lưu của người khác, mà tệp này không có bài nào.',
      which: 'Vận động viên nào?',
      new: 'Vận động viên mới',
      name: 'Tên hoặc biệt danh',
      start: 'Thêm các bài vào CLB',
      done: 'Các bài đã có trong CLB',
    },
  },
  refusal: {
    tooLarge: 'Bản sao lưu tối đa {{gigabytes}} GB.',
    empty: 'Tệp trống. Hãy sao chép hoặc tải lại bản sao lưu.',
    notBackup:
      'Đây không phải bản sao lưu của ứng dụng này. Hãy chọn tệp “taekwondo-backup”, lưu dạng văn bản UTF-8.',
    cutOff: 'Tệp bị cắt giữa chừng. Hãy sao chép hoặc tải lại bản sao lưu.',
    brokenText: 'Tệp bị sửa hoặc hỏng đến mức không tìm được các mục. Hãy dùng bản nguyên vẹn.',
    newer: 'Bản sao lưu này do phiên bản mới hơn tạo ra. Hãy cập nhật ứng dụng rồi thử lại.',
    pastLimit:
      'Một mục trong tệp vượt {{megabytes}} MB, có quá nhiều phần hoặc sâu hơn {{levels}} cấp. Ứng dụng không tạo mục như vậy: hãy dùng bản nguyên vẹn.',
    noProfile: 'Tệp không có hồ sơ nên không phải bản sao lưu trọn vẹn. Hãy dùng bản nguyên vẹn.',
  },
  failure: {
    diskFull: 'Thiết bị đã hết dung lượng. Hãy giải phóng bớt rồi thử lại.',
    other: 'Hãy kiểm tra dung lượng trống của thiết bị rồi thử lại. ({{cause}})',
  },
  csv: {
    title: 'Bảng tính',
    sessions: { title: 'Xuất buổi tập', detail: 'CSV gồm mức gắng sức, tải, vùng nhịp tim và ghi chú' },
    days: { title: 'Xuất chỉ số hằng ngày', detail: 'CSV gồm hồi phục, giấc ngủ, HRV và tải' },
    tests: { title: 'Xuất bài kiểm tra', detail: 'CSV gồm từng hiệp, của bạn và của CLB' },
    failed: 'Chưa xuất được gì',
  },
  deleteAll: {
    start: 'Xóa toàn bộ dữ liệu',
    title: 'Xóa toàn bộ dữ liệu?',
    message:
      'Hồ sơ, buổi tập, bài kiểm tra, vận động viên và cài đặt sẽ bị xóa vĩnh viễn khỏi thiết bị này. Các tệp đã chia sẻ và buổi tập trong ứng dụng sức khỏe vẫn giữ nguyên.',
    confirm: 'Xóa tất cả',
    failed: 'Chưa xóa được hết',
    premium: 'Premium trên thiết bị này cũng sẽ kết thúc.',
  },
  fault: {
    damaged: {
      title: 'Không đọc được dữ liệu của bạn',
      message:
        'Cơ sở dữ liệu trên thiết bị này bị hỏng. Ứng dụng có thể chép mọi thứ còn đọc được sang bản mới và cho bạn biết những gì đã mất.',
    },
    newer: {
      title: 'Ứng dụng này đã cũ',
      message:
        'Dữ liệu do phiên bản mới hơn lưu. Hãy cập nhật ứng dụng, hoặc bắt đầu lại rồi khôi phục bản sao lưu của phiên bản này.',
    },
    otherTab: {
      title: 'Đang mở ở thẻ khác',
      message: 'Dữ liệu chỉ mở được ở một thẻ mỗi lúc. Hãy đóng thẻ kia, thẻ này sẽ tiếp tục.',
    },
    unavailable: {
      title: 'Không dùng được bộ nhớ',
      message:
        'Chưa có gì thay đổi. Hãy kiểm tra dung lượng trống của thiết bị. Trên trình duyệt, đừng dùng cửa sổ ẩn danh.',
    },
    kept: 'Cơ sở dữ liệu cũ không bao giờ bị ghi đè. Nó ở lại trên thiết bị này đến khi bạn chọn Xóa toàn bộ dữ liệu.',
    startEmpty: {
      start: 'Bắt đầu không có dữ liệu',
      title: 'Bắt đầu mà không có dữ liệu của bạn?',
      message:
        'Ứng dụng sẽ mở trống và ngừng dùng cơ sở dữ liệu cũ. Bạn vẫn có thể khôi phục bản sao lưu sau.',
      confirm: 'Bắt đầu lại',
    },
    unsupported: {
      title: 'Trình duyệt này không chạy được ứng dụng',
      message:
        'Còn thiếu: {{lacking}}. Hãy mở ứng dụng ở địa chỉ https, bằng Chrome, Edge, Firefox hoặc Safari bản mới.',
    },
    rescue: 'Giữ những gì còn đọc được',
    rescued: {
      all: 'Không mất gì cả',
      some: 'Đã giữ mọi thứ còn đọc được',
      next: 'Nếu có bản sao lưu, hãy khôi phục để lấy lại phần còn lại.',
      lost: 'Không đọc được',
    },
  },
  demo: { label: 'Demo: vận động viên mẫu, cảm biến mô phỏng', reset: 'Đặt lại' },
  record: {
    profile: 'Hồ sơ',
    athletes: 'Vận động viên',
    sessions: 'Buổi tập',
    tests: 'Bài kiểm tra',
    baselines: 'Lựa chọn mốc chuẩn',
    checkIns: 'Ghi nhận buổi sáng',
    healthDays: 'Dữ liệu sức khỏe',
    importedWorkouts: 'Buổi tập từ ứng dụng khác',
    competitions: 'Giải đấu',
  },
  loss: {
    record: '{{record}}: đã mất',
    details: '{{record}}: còn giữ, nhưng thiếu một phần nhịp tim, lộ trình, hiệp hoặc cú đá',
    several: '{{record}}: có thể đã mất, không rõ bao nhiêu',
    showAll: 'Xem cả {{n}} mục',
  },
  evictable: {
    notInstalled:
      'Trình duyệt có thể xóa dữ liệu tập luyện: Safari làm vậy sau một tuần không truy cập. Hãy sao lưu và cài ứng dụng.',
    install: 'Cài ứng dụng',
    how: 'Trong menu Chia sẻ hoặc menu chính của trình duyệt, chọn Thêm vào MH chính hoặc Cài đặt. Trên iPhone hay iPad, hãy khôi phục bản sao lưu trong ứng dụng vừa cài.',
    installed: 'Trình duyệt này có thể xóa dữ liệu khi thiếu dung lượng. Hãy sao lưu thường xuyên.',
  },
} satisfies Translation<typeof en>;
