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
  },
  stored: {
    title: 'Trên thiết bị này',
    about: 'Tổng cộng {{size}} MB, gồm hồ sơ, dữ liệu nhịp tim và lộ trình. Video không bao giờ được lưu.',
    evictable: 'Trình duyệt này có thể xóa dữ liệu khi thiếu dung lượng. Hãy sao lưu thường xuyên.',
  },
  backup: {
    title: 'Sao lưu',
    never: 'Chưa có bản sao lưu',
    last: 'Sao lưu lần cuối: {{day}}',
    about: 'Một tệp chứa toàn bộ quá trình tập luyện. Bạn chọn nơi cất giữ.',
    exposed_other: 'Có {{count}} buổi tập và bài kiểm tra chưa được sao lưu.',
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
  },
  reminder: { open: 'Sao lưu', later: 'Để sau' },
  restore: {
    title: 'Khôi phục từ bản sao lưu',
    subtitle:
      'Bổ sung những gì thiết bị này còn thiếu. Dữ liệu sẵn có không thay đổi, và Premium không được chuyển theo.',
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
    allHere: 'Mọi thứ trong tệp giờ đã có trên thiết bị này.',
    nothingNew: 'Mọi thứ trong tệp đã có sẵn ở đây nên không có gì thay đổi.',
    added: 'Đã thêm',
  },
  refusal: {
    tooLarge: 'Tệp vượt quá giới hạn {{limit}} MB. Hãy kiểm tra xem bạn đã chọn đúng bản sao lưu chưa.',
    empty: 'Tệp trống. Hãy sao chép hoặc tải lại bản sao lưu.',
    notBackup:
      'Đây không phải bản sao lưu của ứng dụng này. Hãy chọn tệp “taekwondo-backup”, lưu dạng văn bản UTF-8.',
    cutOff: 'Tệp bị cắt giữa chừng. Hãy sao chép hoặc tải lại bản sao lưu.',
    brokenText: 'Tệp đã bị sửa hoặc hỏng và không còn là JSON hợp lệ. Hãy dùng bản nguyên vẹn.',
    newer: 'Bản sao lưu này do phiên bản mới hơn tạo ra. Hãy cập nhật ứng dụng rồi thử lại.',
    badRecord: 'Mục {{place}} bị thiếu, trùng hoặc không hợp lệ. Hãy dùng bản sao lưu nguyên vẹn.',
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
  },
  fault: {
    damaged: {
      title: 'Không đọc được dữ liệu của bạn',
      message: 'Cơ sở dữ liệu trên thiết bị này bị hỏng. Hãy khôi phục bản sao lưu gần nhất để tiếp tục.',
    },
    newer: {
      title: 'Ứng dụng này đã cũ',
      message:
        'Dữ liệu của bạn do phiên bản mới hơn lưu. Hãy cập nhật ứng dụng để mở, hoặc khôi phục bản sao lưu của phiên bản này.',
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
  },
  demo: { label: 'Demo: vận động viên mẫu, cảm biến mô phỏng', reset: 'Đặt lại' },
} satisfies Translation<typeof en>;
