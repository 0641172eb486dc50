import type { Translation } from '../../translation.types';
import type en from '../en/profile';

export default {
  title: 'Hồ sơ',
  editHint: 'Thay đổi có hiệu lực từ bây giờ. Buổi tập và bài kiểm tra đã lưu giữ nguyên số liệu.',
  sex: 'Giới tính',
  birthYear: 'Năm sinh',
  weight: 'Cân nặng',
  height: 'Chiều cao',
  inches: 'Inch',
  legLength: 'Chiều dài chân',
  legHint: 'Từ khớp háng đến sàn, khi đứng chân trần. Giúp đo tốc độ và độ cao cú đá chính xác hơn.',
  legImplausible:
    'Với chiều cao này, chân phải dài từ {{min}} đến {{max}} {{unit}}. Hãy đo từ khớp háng đến sàn.',
  hrMax: 'Nhịp tim tối đa',
  hrMaxHint: 'Nếu để trống, ứng dụng ước tính theo tuổi.',
  hrRest: 'Nhịp tim nghỉ',
  hrRestHint: 'Đo ngay khi thức dậy. Nếu để trống, ứng dụng lấy từ các lần đo buổi sáng.',
  language: 'Ngôn ngữ',
  languageHint: 'Dùng cho màn hình, hiệu lệnh, tiện ích và báo cáo PDF.',
  languageAndUnits: 'Ngôn ngữ và đơn vị',
  units: {
    title: 'Đơn vị',
    metric: 'Hệ mét (kg, cm, km)',
    imperial: 'Hệ Anh (lb, ft, mi)',
    hint: 'Dùng cho mọi ô nhập, màn hình và PDF. Bảng tính luôn dùng hệ mét.',
  },
  role: {
    title: 'Tôi dùng ứng dụng với vai trò',
    athlete: 'Vận động viên',
    coach: 'Huấn luyện viên',
    both: 'Cả hai',
    hint: 'Với huấn luyện viên, ứng dụng mở ở CLB.',
    coachBody: 'Dùng khi bạn tự thử kiểm tra. Mỗi vận động viên có số đo riêng.',
  },
  step: 'Bước {{step}}/{{steps}}',
  welcome: {
    title: 'Tập nặng vào đúng ngày',
    start: 'Bắt đầu',
    restore: 'Khôi phục bản sao lưu',
    readiness: {
      title: 'Biết hôm nay nên tập gì',
      detail: 'Ghi lại buổi tập, xem ngay mức hồi phục và tải tập luyện.',
    },
    test: {
      title: 'Đo cú đá của bạn',
      detail: 'Camera đếm và bấm giờ bài kiểm tra 3×45. Không cần cảm biến.',
    },
    privacy: {
      title: 'Không cần tài khoản',
      detail: 'Mọi thứ nằm trên thiết bị này. Video không bao giờ được lưu.',
    },
  },
  body: { title: 'Về bạn', subtitle: 'Dùng để tính tải tập luyện, calo và công suất cú đá.' },
  heartRate: {
    title: 'Nhịp tim của bạn',
    subtitle: 'Dùng để chia vùng tập luyện. Mục nào chưa biết thì để trống.',
  },
  health: {
    title: 'Dữ liệu sức khỏe',
    subtitle: 'Giấc ngủ, HRV và nhịp tim nghỉ giúp điểm hồi phục chính xác hơn.',
    detail:
      'Ứng dụng đọc giấc ngủ, HRV, nhịp tim nghỉ, VO₂ max, buổi tập từ ứng dụng khác và ghi lại các buổi tập của bạn. Không kết nối vẫn tập và kiểm tra được.',
    unavailable:
      'Thiết bị này không có ứng dụng sức khỏe. Bạn có thể ghi nhận buổi sáng trong mười giây ở mục Hôm nay.',
    connect: 'Kết nối dữ liệu sức khỏe',
    skip: 'Tiếp tục, không kết nối',
  },
} satisfies Translation<typeof en>;
