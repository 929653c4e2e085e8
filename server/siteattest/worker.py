"""The Celery application: `celery --app siteattest.worker worker --beat`."""

from celery import Celery

import siteattest.models  # noqa: F401
from siteattest.attendance import jobs as attendance
from siteattest.auth import jobs as auth
from siteattest.jobs import run_with_resources
from siteattest.mail import jobs as mail
from siteattest.schedules import jobs as schedules
from siteattest.settings import Settings

JOBS = {
    job.run.__name__: job for job in [*mail.JOBS, *auth.JOBS, *schedules.JOBS, *attendance.JOBS]
}

settings = Settings()
celery = Celery("siteattest", broker=settings.redis_url)
celery.conf.broker_transport_options = {"global_keyprefix": f"{settings.redis_prefix}:"}
celery.conf.broker_connection_max_retries = None


@celery.task(ignore_result=True)
def run_job(name: str) -> None:
    run_with_resources(JOBS[name].run)


for name, job in JOBS.items():
    interval_seconds = job.interval.total_seconds()
    # An expiry keeps runs from piling up while no worker is running.
    celery.add_periodic_task(interval_seconds, run_job.s(name), name=name, expires=interval_seconds)
