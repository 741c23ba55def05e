import { templateInput } from '@companion/rules/salon/schemas';
import { slotsOfWeek } from '@companion/rules/salon/template';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveTemplate } from '../../api/salonAdmin';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServiceParam } from '../../components/frontDesk/ServiceTabs';
import { Screen } from '../../components/layout/Screen';
import { dotted, serviceName } from '../../components/salon/words';
import { BreakFields, DayFields } from '../../components/salonAdmin/HoursFields';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { serverNow } from '../../stores/account';
import { confirm, showToast } from '../../stores/overlays';
import { setUpQuery } from '../../stores/salonOffice';

const FIRST_DRAFT = {
  days: [1, 2, 3, 4, 5, 6, 7].map((day) => ({
    isOpen: day <= 5,
    opensAt: '09:00',
    closesAt: '17:00',
  })),
  breaks: [],
  slotMinutes: 30,
  capacity: 1,
};

function Yield({ form }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const template = templateInput.safeParse(useWatch({ control: form.control })).data;
  const slots = template && slotsOfWeek(template, calendar.weekOf(serverNow()), calendar).length;
  const message = template
    ? t('salon.admin.hours.yield', { slots, seats: slots * template.capacity })
    : t('salon.admin.hours.incomplete');
  return <Notice message={`${message} ${t('salon.admin.hours.effect')}`} />;
}

function HoursForm({ title, service, template }) {
  const { t } = useTranslation();
  const { calendar, dayAndTime } = useOffice();

  async function explainKept(keptSlots) {
    const wantsDesk = await confirm({
      title: t('salon.admin.hours.keptTitle', { count: keptSlots.length }),
      message: t('salon.admin.hours.keptMessage', { first: dayAndTime(keptSlots[0].start) }),
      confirmLabel: t('salon.admin.hours.openDesk'),
      cancelLabel: t('actions.done'),
    });
    const date = calendar.dateOf(keptSlots[0].start);
    if (wantsDesk) router.push(`/front-desk?service=${service}&date=${date}`);
  }

  const form = useServerForm({
    schema: templateInput,
    defaultValues: template ?? FIRST_DRAFT,
    send: (values, options) => saveTemplate(service, values, options),
    onDone({ keptSlots }) {
      goBack('/admin/salon/hours');
      if (keptSlots.length > 0) explainKept(keptSlots);
      else showToast(t('forms.saved'));
    },
  });

  const below = (
    <>
      <DayFields form={form} />
      <BreakFields form={form} />
    </>
  );
  return (
    <FormScreen form={form} title={title} above={<Yield form={form} />} below={below}>
      <TextField
        numeric
        form={form}
        name="slotMinutes"
        label={t('salon.admin.hours.slotMinutes')}
      />
      <TextField numeric form={form} name="capacity" label={t('salon.admin.hours.capacity')} />
    </FormScreen>
  );
}

export function WeeklyHoursScreen() {
  const { t } = useTranslation();
  const service = useServiceParam();
  const setUp = useQuery(setUpQuery, { service });
  const title = dotted(t('salon.admin.hours.title'), serviceName(service));
  if (setUp.data)
    return <HoursForm title={title} service={service} template={setUp.data.template} />;
  return (
    <Screen scroll title={title}>
      <Loaded query={setUp} />
    </Screen>
  );
}
