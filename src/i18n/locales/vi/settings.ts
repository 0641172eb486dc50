import type { Translation } from '../../translation.types';
import type en from '../en/settings';

export default {
  devices: { title: 'Thiết bị đo nhịp tim', detail: 'Đai đo nhịp tim và đồng hồ' },
  health: { title: 'Quyền truy cập sức khỏe', detail: 'Giấc ngủ, HRV và buổi tập từ ứng dụng khác' },
  subscription: 'Gói đăng ký',
  free: 'Gói miễn phí',
  data: { title: 'Dữ liệu của bạn', detail: 'Sao lưu, khôi phục, xuất hoặc xóa toàn bộ dữ liệu' },
  errors: {
    title: 'Chia sẻ nhật ký lỗi',
    none: 'Chưa ghi nhận lỗi nào',
    kept_other: '{{count}} mục, không có dữ liệu cá nhân',
    failed: 'Không chia sẻ được nhật ký.',
  },
  notMedical: 'Công cụ hỗ trợ tập luyện, không phải thiết bị y tế.',
} satisfies Translation<typeof en>;
