import type { Translation } from '../../translation.types';
import type en from '../en/weeks';

export default {
  title: 'Mười hai tuần',
  chartHint: 'Điều chỉnh để đổi tuần.',
  kind: { run: 'Chạy bộ', test: 'Kiểm tra', imported: 'Ứng dụng khác' },
  mark: { test: 'Ngày kiểm tra', competition: 'Giải đấu', unwell: 'Ốm hoặc chấn thương' },
  unwellDays_other: 'Không khỏe {{count}} ngày',
  competitions: 'Giải đấu',
  invite: 'Thêm giải đấu để đếm ngược và lên kế hoạch giảm tải.',
  open: 'Phong độ dự kiến cho {{name}}.',
  add: 'Thêm giải đấu',
  showPast: 'Xem các giải đã qua',
  name: 'Tên',
  remove: 'Xóa giải đấu này?',
  today: 'hôm nay',
  tomorrow: 'ngày mai',
  inDays: 'còn {{count}} ngày',
  projection: 'Dự kiến',
  present: 'Giữ tải hiện tại',
  presentLoad: '{{load}} mỗi tuần, như gần đây',
  taper: 'Có giảm tải',
  taperLoad: '{{load}} mỗi tuần từ {{from}}',
  soFar: 'Phong độ đến nay',
  chart: 'Phong độ đến nay và dự kiến đến giải đấu',
  method:
    'Phong độ sáng hôm đó nếu tải được chia đều. Không dự báo được giấc ngủ hay ốm đau. Vùng tô màu là sung sức.',
  notFresh: 'Muốn đạt mức sung sức thì gần như phải nghỉ hẳn, nên kế hoạch này giảm một nửa tải.',
  noTaper: 'Bạn sẽ sung sức mà không cần giảm tải.',
  tooEarly: 'Hãy ghi một tuần tập để xem phong độ dự kiến đến ngày này.',
} satisfies Translation<typeof en>;
