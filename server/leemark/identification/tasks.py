from celery import shared_task

from leemark.identification.catch_samples import create_missing_samples, delete_obsolete_samples
from leemark.identification.training import train_classifier


@shared_task
def retrain_classifier() -> None:
    delete_obsolete_samples()
    create_missing_samples()
    train_classifier()
