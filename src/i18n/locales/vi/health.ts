import type { Translation } from '../../translation.types';
import type en from '../en/health';

export default {
  reads: 'Dữ liệu đọc vào',
  writes: 'Dữ liệu ghi ra',
  metric: {
    sleep: 'Giấc ngủ',
    hrv: 'HRV',
    restingHr: 'Nhịp tim nghỉ',
    vo2: 'VO₂ max',
    workouts: 'Buổi tập từ ứng dụng khác',
  },
  sessions: 'Các buổi tập taekwondo, sức mạnh và chạy bộ',
  waiting_other: '{{count}} buổi tập đang chờ. Ứng dụng sẽ thử lại mỗi lần mở.',
  lastSync: 'Đồng bộ lần cuối: {{day}}, {{time}}',
  nothing:
    'Không có dữ liệu nào từ {{store}}. Hãy kiểm tra quyền, và xem thiết bị đeo có ghi dữ liệu vào đó không.',
  sync: 'Đồng bộ ngay',
  permissions: 'Thay đổi quyền',
  disconnect: 'Ngừng đồng bộ',
  failed: 'Ứng dụng sức khỏe không phản hồi. Hãy thử lại.',
  none: 'Ở đây không có ứng dụng sức khỏe',
  elsewhere:
    'Trên điện thoại, ứng dụng đọc Apple Health hoặc Health Connect. Ở đây, mười giây ghi nhận mỗi sáng là đủ thay thế.',
  install:
    'Hãy cài hoặc cập nhật Health Connect rồi mở lại ứng dụng này. Trong lúc chờ, mười giây ghi nhận mỗi sáng là đủ thay thế.',
  checkIn: 'Ghi nhận buổi sáng',
  latest: 'Gần nhất: {{day}}',
  unread: 'Không đọc được. Hãy thử Đồng bộ ngay.',
  unreadFrom: 'Không đọc được từ {{store}}',
  rate: {
    title: 'Đánh giá buổi tập này',
    type: 'Loại gần nhất',
    pulse: {
      reading: 'Đang đọc nhịp tim từ ứng dụng sức khỏe…',
      found: 'Buổi tập lấy {{time}} nhịp tim từ ứng dụng sức khỏe.',
      none: 'Không tìm thấy nhịp tim, nên tải được tính từ mức gắng sức.',
      failed: 'Không đọc được nhịp tim. Hãy mở lại sau, hoặc lưu để tính tải từ mức gắng sức.',
    },
  },
} satisfies Translation<typeof en>;
