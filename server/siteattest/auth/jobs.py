from siteattest.jobs import PeriodicJob

JOBS: list[PeriodicJob] = []
